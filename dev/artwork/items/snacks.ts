import {
  alpha,
  black,
  diagonal,
  ellipse,
  horizontal,
  line,
  metal,
  place,
  rect,
  shape,
  spherical,
  times,
  vertical,
  WHITE,
  white,
  type Art,
  type Point,
  type Random,
} from '../drawing';
import { leaf, olive, rosemary, skewer } from '../props/garnishes';
import { bowl, dip, plate } from '../props/crockery';

/** A mound with its base on the origin, painted from the top row down so that each overlaps the last. */
function heap(
  random: Random,
  rows: readonly number[],
  [stepX, stepY]: Point,
  piece: () => Art,
): Art {
  return rows.map((count, row) =>
    times(count, (index) =>
      place(
        (index - (count - 1) / 2 + random.between(-0.14, 0.14)) * stepX,
        (row - rows.length + 1 + random.between(-0.2, 0.2)) * stepY,
        1,
        piece(),
        random.between(-45, 45),
      ),
    ),
  );
}

export function olives(random: Random): Art {
  const anyOlive = (): Art =>
    place(
      0,
      0,
      1.3,
      random.chance(0.3)
        ? olive('#5A2742', false)
        : olive(random.pick(['#8FA42C', '#A9B336', '#6F9428']), random.chance(0.5)),
    );
  return [
    bowl(275, 195, '#C85F30', [
      place(-90, -30, 0.9, rosemary(), -34),
      place(0, 26, 1, heap(random, [2, 4, 5, 6, 5], [84, 42], anyOlive)),
      place(50, -178, 0.85, skewer(place(0, 0, 1.5, olive())), -46),
    ]),
    place(-290, -8, 1.2, olive(), -10),
    place(296, -4, 1.2, olive('#5A2742', false), 14),
  ];
}

export function fries(random: Random): Art {
  const fry = (length: number): Art => [
    rect(
      -16,
      -length,
      32,
      length,
      vertical(
        [0, '#D98A1E'],
        [0.12, random.pick(['#FFD55E', '#FBC546', '#FFE07E'])],
        [1, '#DE9424'],
      ),
      5,
    ),
    rect(6, 2 - length, 10, length - 2, alpha('#9A4E0A', 0.4), 4),
    line(`M-6 ${30 - length}h0m6 26h0m-8 30h0`, white(0.9), 4),
  ];
  const bunch = [330, 275, 215].map((length) =>
    times(9, (index) =>
      place(
        (index - 4) * 22,
        -170,
        1,
        fry(length + random.between(-34, 22)),
        (index - 4) * 4.6 + random.between(-4, 4),
      ),
    ),
  );
  return [
    place(-60, 0, 1, [
      shape('M-150 -230L-214 -390L-60 -340L40 -410L120 -340L216 -376L150 -230Z', '#D9C7A4'),
      bunch,
      shape(
        'M-160 -230L-192 -322L-50 -262L70 -300L120 -268L194 -312L160 -230L0 -190Z',
        horizontal('#FFF8E8', '#E5D4B2'),
      ),
      shape('M-166 -246Q0 -204 166 -246L128 -8Q0 26 -128 -8Z', metal('#D0733C')),
      line('M-166 -246Q0 -204 166 -246', '#FFC79A', 10),
      line('M-154 -184Q0 -144 154 -184M-135 -60Q0 -26 135 -60', black(0.25), 4),
    ]),
    place(205, 22, 1.15, dip('#D2231A')),
    place(-170, 8, 1, fry(190), -84),
  ];
}

export function nachos(random: Random): Art {
  const chip = (): Art => {
    const outline = 'M-72 44Q-28 -10 0 -82Q44 -22 76 46Q0 34 -72 44Z';
    return [
      place(3, 8, 1.05, shape(outline, alpha('#6A2E06', 0.5))),
      shape(outline, diagonal('#FFE08A', random.pick(['#F5B63C', '#EDA22C']), '#CF7A18')),
      line(outline, '#FFDE8C', 3),
      line('M-22 16h0M8 -26h0M30 20h0M4 4h0M-4 -44h0', alpha('#8A4510', 0.55), 5),
    ];
  };
  const jalapeno = [
    ellipse(0, 0, 27, 21, '#2C7A26'),
    ellipse(0, 0, 20, 14, '#B3D665'),
    line('M-9 -2h0M7 -5h0M3 6h0', '#4E8A2A', 8),
  ];
  const tomato = [
    rect(-15, -13, 30, 26, spherical('#FF6A4A', '#C21A12'), 6),
    place(18, 8, 0.34, leaf(), 70),
  ];
  const cheese =
    'M-130 -250C-90 -320 80 -330 130 -246C150 -200 112 -208 108 -170C104 -140 76 -146 76 -190C50 -220 34 -190 30 -140C26 -108 -6 -112 -6 -156C-14 -210 -50 -206 -60 -176C-72 -150 -96 -160 -94 -200C-110 -216 -146 -210 -130 -250Z';
  let topping = 0;
  return [
    plate(410, '#1F7FA6'),
    place(0, -58, 1.05, heap(random, [2, 3, 4, 5, 6, 6, 5], [92, 46], chip)),
    place(2, 7, 1, shape(cheese, alpha('#8A3A04', 0.5))),
    shape(cheese, spherical('#FFD23E', '#FB9A12')),
    place(
      0,
      -84,
      1,
      heap(random, [2, 3, 4, 5], [108, 62], () => (topping++ % 2 ? tomato : jalapeno)),
    ),
    shape(
      'M-62 -290Q-58 -326 -22 -334Q-6 -366 14 -362Q12 -340 40 -330Q68 -316 62 -288Q0 -264 -62 -290Z',
      spherical(WHITE, '#E5D9C2'),
    ),
    place(8, -322, 0.45, leaf(), 60),
    place(300, 24, 1, dip('#86B23A')),
  ];
}

import {
  alpha,
  BLACK,
  circle,
  clipped,
  diagonal,
  ellipse,
  glow,
  horizontal,
  lighten,
  line,
  mirrored,
  mix,
  place,
  ring,
  shape,
  spherical,
  times,
  white,
  type Art,
  type Random,
} from '../drawing';
import { leaf, rosemary } from './garnishes';

function wedge(paste: string, rind: string, marks: Art): Art {
  const face = 'M-150 -70L130 -150V0L-150 10Z';
  return [
    glow(10, 4, 210, BLACK, 0.6, 0.16),
    shape('M130 -150Q164 -166 166 -190V-44Q160 -14 130 0Z', rind),
    shape('M-150 -70L70 -222Q140 -218 166 -190Q164 -166 130 -150Z', lighten(paste, 0.4)),
    shape(face, diagonal(lighten(paste, 0.1), mix(paste, rind, 0.3))),
    clipped(face, marks),
  ];
}

function brie(): Art {
  return [
    glow(0, 6, 190, BLACK, 0.6, 0.25),
    shape(
      'M-140 -70V-10A140 40 0 0 0 -30 29L0 -12L104 17A140 40 0 0 0 140 -10V-70Z',
      horizontal('#F3EBDA', '#CDBFA6'),
    ),
    shape('M0 -72L-30 -31V24L0 -16Z', '#E2BC62'),
    shape('M0 -72L104 -43V11L0 -17Z', '#FBE39A'),
    shape('M0 -72L-30 -31A140 40 0 1 1 104 -43Z', '#FFFBF0'),
  ];
}

function grapes(random: Random): Art {
  const grape = [
    circle(0, 0, 27, spherical('#C06AA8', '#6E2062', '#2E0B32')),
    ellipse(-9, -11, 6, 4, white(0.6)),
  ];
  return [
    place(0, -150, 1.1, leaf('#5C9A34'), 40),
    line('M0 -150q-6 -40 -30 -54', '#7A5A2A', 8),
    times(5, (row) =>
      times(row + 1, (index) =>
        place(
          (index - row / 2) * 44 + random.between(-6, 6),
          row * 34 - 156 + random.between(-6, 6),
          1,
          grape,
        ),
      ),
    ),
  ];
}

export function cheeseBoard(random: Random): Art {
  const holes = times(9, (index) =>
    circle(
      index * 31 - 122,
      -18 - (index % 3) * (18 + index * 3.5),
      random.between(8, 17),
      diagonal('#B9740F', '#F7C850'),
    ),
  );
  const veins = times(44, () =>
    line(
      `M${random.between(-150, 130)} ${random.between(-140, 0)}l${random.between(-9, 9)} 7l6 ${random.between(-6, 8)}`,
      alpha('#3F6B70', 0.7),
      random.between(2, 7),
    ),
  );
  const cracker = [
    ellipse(0, 5, 56, 24, '#A86A28'),
    ellipse(0, 0, 56, 24, spherical('#F7D797', '#DDA553')),
    line('M-24 0h0M0 0h0M24 0h0M-10 -10h0M12 -10h0M-10 10h0M12 10h0', '#9A5F22', 4),
  ];
  return [
    ellipse(0, -48, 420, 98, '#5A2E14'),
    ellipse(0, -72, 420, 98, diagonal('#D69A58', '#9A5A28')),
    [390, 320, 230].map((radius) => ring(0, -72, radius, radius * 0.22, alpha('#5A2E14', 0.3), 3)),
    place(236, -122, 1.25, grapes(random)),
    place(-60, -140, 1.3, wedge('#FBCB4A', '#D9781A', holes)),
    place(-250, -62, 0.8, mirrored(wedge('#F3EEDA', '#9C9878', veins))),
    place(50, -34, 1, brie()),
    times(3, (index) => place(300 - index * 30, -76 + index * 14, 1, cracker, -16)),
    place(-60, 0, 0.7, rosemary(), -82),
  ];
}

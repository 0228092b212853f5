import {
  boxes,
  BRASS,
  darken,
  horizontal,
  lighten,
  line,
  mix,
  place,
  rect,
  shape,
  times,
  white,
  type Art,
  type Random,
} from '../drawing';

const WINE = { half: 26, shoulder: 122, neck: 162, top: 210 };
const BUILDS = [
  WINE,
  { half: 34, shoulder: 118, neck: 134, top: 172 },
  { half: 23, shoulder: 104, neck: 178, top: 218 },
  { half: 41, shoulder: 78, neck: 118, top: 152 },
  { half: 29, shoulder: 140, neck: 158, top: 194 },
];
const GLASS_COLOURS = [
  '#B4560F',
  '#1D6B3C',
  '#7E1424',
  '#D98E1C',
  '#1F6C96',
  '#3B1A10',
  '#8FBDB0',
  '#C22B1E',
];
const LABEL_COLOURS = ['#F7EACB', '#F7EACB', '#EBCB8B', '#1B1519'];

function labelled(
  { half, shoulder, neck, top }: typeof WINE,
  colour: string,
  paper: string,
  cap: string,
): Art {
  const bend = (shoulder + neck) / 2;
  const labelTop = -shoulder * 0.8;
  const ink = mix(colour, BRASS, 0.25);
  return [
    shape(
      `M${-half} -5V${-shoulder}C${-half} ${-bend - 8} -9 ${-bend} -9 ${-neck}V${-top}H9V${-neck}C9 ${-bend} ${half} ${-bend - 8} ${half} ${-shoulder}V-5q0 5 -6 5H${6 - half}q-6 0 -6 -5Z`,
      horizontal(darken(colour, 0.45), lighten(colour, 0.08), colour, darken(colour, 0.6)),
    ),
    rect(-10.5, -top - 4, 21, 26, cap, 3),
    rect(
      3 - half,
      labelTop,
      half * 2 - 6,
      shoulder * 0.6,
      horizontal(darken(paper, 0.12), paper, darken(paper, 0.35)),
      2,
    ),
    shape(
      `M0 ${labelTop + 6}l10 11l-10 11l-10 -11Z${boxes([
        [-half * 0.6, labelTop + 32, half * 1.2, 4],
        [-half * 0.35, labelTop + 40, half * 0.7, 2],
      ])}`,
      ink,
    ),
    line(`M${7 - half} ${labelTop - 6}V${-shoulder}M-4 ${-neck}V${26 - top}`, white(0.5), 3),
  ];
}

/** A bottle standing on the origin, at most 220 high. */
function bottle(random: Random): Art {
  return labelled(
    random.pick(BUILDS),
    random.pick(GLASS_COLOURS),
    random.pick(LABEL_COLOURS),
    random.pick([BRASS, '#1B1519', '#9E1B2B']),
  );
}

export function wineBottle(colour: string, foil: string): Art {
  return labelled(WINE, colour, '#F7EACB', foil);
}

/** A row of bottles centred on the origin. */
export function bottleRow(random: Random, count: number): Art {
  return times(count, (index) => place((index - (count - 1) / 2) * 76, 0, 1, bottle(random)));
}

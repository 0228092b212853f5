import {
  BLACK,
  darken,
  ellipse,
  glow,
  horizontal,
  lighten,
  line,
  place,
  ring,
  shape,
  spherical,
  white,
  type Art,
} from '../drawing';

export function plate(radius: number, colour: string): Art {
  return [
    ellipse(0, -14, radius * 0.94, radius * 0.17, darken(colour, 0.45)),
    ellipse(
      0,
      -28,
      radius,
      radius * 0.18,
      horizontal(lighten(colour, 0.3), colour, darken(colour, 0.2)),
    ),
    ring(0, -28, radius - 3, radius * 0.18 - 2, white(0.4), 3),
    glow(0, -26, radius * 0.85, BLACK, 0.6, 0.17),
  ];
}

/** A bowl whose front wall hides the bottom of its contents, which are centred on the rim. */
export function bowl(radius: number, height: number, colour: string, contents: Art): Art {
  const lip = `M${-radius} ${-height}a${radius} ${radius * 0.22} 0 0 0 ${radius * 2} 0`;
  return [
    ellipse(0, -6, radius * 0.48, radius * 0.09, darken(colour, 0.45)),
    ellipse(0, -height, radius, radius * 0.22, horizontal(darken(colour, 0.4), colour)),
    ring(0, -height, radius, radius * 0.22, lighten(colour, 0.45), 8),
    place(0, -height, 1, contents),
    shape(
      `${lip}C${radius} ${-height * 0.3} ${radius * 0.66} 0 0 0S${-radius} ${-height * 0.3} ${-radius} ${-height}Z`,
      spherical(lighten(colour, 0.25), colour, darken(colour, 0.55)),
    ),
    line(lip, lighten(colour, 0.55), 8),
    line(
      `M${-radius * 0.84} ${-height * 0.66}Q${-radius * 0.76} ${-height * 0.38} ${-radius * 0.56} ${-height * 0.24}`,
      white(0.4),
      radius * 0.04,
    ),
  ];
}

export function dip(sauce: string): Art {
  return bowl(92, 84, '#F1E8D8', [
    ellipse(0, 3, 84, 18, sauce),
    shape('M-60 6Q-34 -26 4 -28Q40 -22 60 8Z', spherical(lighten(sauce, 0.25), sauce)),
    line('M-30 -8Q-8 -22 14 -16', white(0.5), 4),
  ]);
}

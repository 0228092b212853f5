import {
  alpha,
  BRASS,
  circle,
  darken,
  ellipse,
  glow,
  lighten,
  line,
  metal,
  place,
  radial,
  rect,
  ring,
  shape,
  through,
  times,
  vertical,
  WHITE,
  white,
  type Art,
  type Box,
  type Mood,
  type Point,
  type Random,
} from '../drawing';

export function flame(): Art {
  return [
    glow(0, -22, 130, '#FFA23E', 0.55),
    shape('M0 0C-20 -6 -14 -30 2 -56C4 -36 22 -10 0 0Z', vertical('#FF9A2E', '#FFE08A')),
    shape('M0 -2C-9 -6 -6 -18 1 -30C3 -20 10 -7 0 -2Z', '#FFFDF0'),
  ];
}

export function votive(colour = '#F58A2A'): Art {
  return [
    glow(0, 0, 170, '#FFB257', 0.55, 0.22),
    shape('M-42 -96H42L37 -6Q0 8 -37 -6Z', vertical(alpha(colour, 0.4), alpha(colour, 0.95))),
    rect(-28, -40, 56, 34, vertical('#FFF0C4', '#F5AE55'), 6),
    place(0, -40, 0.85, flame()),
    ring(0, -96, 42, 6, alpha('#FFE2AE', 0.8), 2.5),
    line('M-34 -82L-31 -24', white(0.45), 4),
  ];
}

export function candlestick(height: number): Art {
  return [
    shape('M-36 0Q-6 -10 -6 -40L-18 -56H18L6 -40Q6 -10 36 0Z', metal(BRASS)),
    rect(-10, -56 - height, 20, height, vertical('#FFF2CC', '#D9A868'), 4),
    place(0, -58 - height, 1, flame()),
  ];
}

export function globeLamp({ light, shadow }: Mood): Art {
  return [
    line('M0 -900V-50', shadow, 4),
    glow(0, 0, 190, light, 0.6),
    circle(0, 0, 44, radial([0.3, '#FFFDF2'], [0.8, lighten(light, 0.55)], [1, light])),
    shape('M-20 -38Q-18 -60 0 -62Q18 -60 20 -38Z', metal(BRASS)),
  ];
}

export function domeLamp({ light, shadow }: Mood, enamel: string): Art {
  return [
    line('M0 -900V-70', shadow, 5),
    shape(
      'M-78 0H78L260 520H-260Z',
      vertical(alpha(light, 0.34), alpha(light, 0.08), alpha(light, 0)),
    ),
    glow(0, 10, 170, light, 0.7),
    shape('M-84 0C-80 -50 -36 -62 -16 -66V-88H16V-66C36 -62 80 -50 84 0Z', metal(enamel)),
    ellipse(0, 0, 82, 12, lighten(light, 0.5)),
    circle(0, 4, 19, WHITE),
  ];
}

export function paperLantern(colour: string): Art {
  return [
    glow(0, 52, 140, colour, 0.55),
    ellipse(0, 52, 48, 44, radial('#FFF8DC', lighten(colour, 0.4), colour)),
    [16, 34].map((radius) => ring(0, 52, radius, 44, alpha(darken(colour, 0.3), 0.3), 1.5)),
    [4, 92].map((y) => rect(-14, y, 28, 8, darken(colour, 0.7), 2)),
  ];
}

export function bulb(light: string): Art {
  return [
    glow(0, 20, 58, light, 0.7),
    rect(-4, 0, 8, 12, '#1B1519'),
    ellipse(0, 21, 9, 11, '#FFF8DE'),
  ];
}

/** A sagging cable with something hung from it at even steps. */
export function festoon(
  [fromX, fromY]: Point,
  [toX, toY]: Point,
  sag: number,
  count: number,
  hang: (index: number) => Art,
): Art {
  const along = (part: number): Point => [
    fromX + (toX - fromX) * part,
    fromY + (toY - fromY) * part + sag * 4 * part * (1 - part),
  ];
  return [
    line(through(times(31, (step) => along(step / 30))), '#120D18', 3),
    times(count, (index) => place(...along((index + 0.5) / count), 1, hang(index))),
  ];
}

/** Out-of-focus points of light. */
export function bokeh(
  random: Random,
  [x, y, width, height]: Box,
  colours: readonly string[],
  count: number,
  size: number,
): Art {
  return times(count, () => {
    const colour = random.pick(colours);
    const strength = random.pick([0.1, 0.18, 0.36]);
    return circle(
      x + random.between(0, width),
      y + random.between(0, height),
      size * random.between(0.35, 1),
      radial(
        [0, alpha(colour, strength * 0.8)],
        [0.84, alpha(colour, strength)],
        [1, alpha(colour, 0)],
      ),
    );
  });
}

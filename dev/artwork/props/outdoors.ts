import {
  alpha,
  black,
  boxes,
  circle,
  ellipse,
  glow,
  lighten,
  line,
  mix,
  rect,
  shape,
  times,
  vertical,
  white,
  type Art,
  type Box,
  type Mood,
  type Random,
} from '../drawing';

export function eveningSky(random: Random, { sky }: Mood, horizon: number): Art {
  const cloud = (): Art => {
    const [x, y, length] = [
      random.between(0, 1600),
      horizon * random.between(0.35, 0.85),
      random.between(140, 330),
    ];
    const tint = vertical(alpha(sky[2], 0.1), alpha(sky[3], 0.4));
    return [
      ellipse(x, y, length, 11, tint),
      ellipse(x + length * 0.4, y - 15, length * 0.6, 9, tint),
    ];
  };
  return [
    rect(
      0,
      0,
      1600,
      horizon + 2,
      vertical([0, sky[0]], [0.42, sky[1]], [0.74, sky[2]], [1, sky[3]]),
    ),
    times(70, () =>
      circle(
        random.between(0, 1600),
        random.between(0, horizon * 0.45),
        random.between(0.8, 2.4),
        white(random.between(0.3, 0.9)),
      ),
    ),
    times(7, cloud),
  ];
}

export function crescentMoon(): Art {
  return [
    glow(0, 0, 190, '#FFF3D0', 0.3),
    shape('M8 -52A52 52 0 1 0 48 22A46 46 0 0 1 8 -52Z', '#FFF6DA'),
  ];
}

export function water(random: Random, { sky }: Mood, horizon: number): Art {
  const ripples = times(120, () => {
    const depth = random.between(0, 1) ** 1.6;
    return `M${random.between(-50, 1600)} ${horizon + 6 + depth * 380}h${30 + depth * 130}`;
  });
  return [
    rect(
      0,
      horizon,
      1600,
      1000 - horizon,
      vertical([0, mix(sky[2], sky[3], 0.35)], [0.3, sky[1]], [1, sky[0]]),
    ),
    line(ripples.join(''), alpha(sky[3], 0.2), 2.5),
  ];
}

/** The broken column that a light throws on water, downwards from the origin. */
export function shimmer(random: Random, width: number, length: number, colour: string): Art {
  return times(length / 12, (index) =>
    ellipse(
      random.between(-0.3, 0.3) * width,
      index * 12 + 6,
      width * random.between(0.3, 1),
      2.8,
      alpha(colour, 0.85 - (index * 9.6) / length),
    ),
  );
}

export function windowGrid(
  random: Random,
  [x, y, width, height]: Box,
  pitch: number,
  litShare: number,
): string {
  const columns = Math.max(1, Math.floor(width / pitch - 0.4));
  const left = x + (width - (columns - 0.5) * pitch) / 2;
  const panes = times(height / (pitch * 1.4) - 1, (row) =>
    times(columns, (column): Box => [
      left + column * pitch,
      y + (row * 1.4 + 0.6) * pitch,
      pitch / 2,
      pitch * 0.8,
    ]),
  );
  return boxes(panes.flat().filter(() => random.chance(litShare)));
}

/** A house with its bottom left corner on the origin. */
export function house(
  random: Random,
  mood: Mood,
  width: number,
  height: number,
  roofRise: number,
): Art {
  const paint = mix(
    random.pick(['#E8703A', '#F0B94A', '#C9402F', '#F2DEC0', '#4C93B8']),
    mood.sky[0],
    0.42,
  );
  const front: Box = [0, -height, width, height];
  return [
    rect(...front, vertical(paint, mix(paint, mood.light, 0.3))),
    rect(width - 6, -height, 6, height, black(0.22)),
    shape(
      `M-5 ${-height}l${width / 2 + 5} ${-roofRise}L${width + 5} ${-height}Z`,
      mix('#8A2E22', mood.sky[0], 0.55),
    ),
    shape(windowGrid(random, front, 27, 1), alpha(mood.shadow, 0.6)),
    shape(windowGrid(random, front, 27, 0.55), lighten(mood.light, 0.25)),
  ];
}

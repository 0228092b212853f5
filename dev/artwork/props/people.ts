// Figures are in profile, facing right, with the hip on the origin. Standing, they reach from -335 to 360.
import {
  BRASS,
  circle,
  darken,
  line,
  mirrored,
  mix,
  place,
  shape,
  through,
  type Art,
  type Mood,
  type Point,
  type Random,
} from '../drawing';
import { drink } from './drink';
import { recipes, type DrinkName } from './recipes';

const HEAD =
  'M-30 -10C-32 -50 30 -54 33 -14L32 -7L41 9L34 13C35 24 34 36 26 38Q18 39 11 36L14 66H-20L-16 24C-26 14 -30 4 -30 -10Z';
const CROP =
  'M33 -22C46 -46 14 -58 -8 -51C-42 -46 -42 -4 -19 22L-10 6C-14 -6 -2 -10 2 2L8 0L10 -18C18 -25 26 -25 33 -22Z';
const HAIR = {
  short: CROP,
  bun: `${CROP}M-58 -44a21 21 0 1 0 42 0a21 21 0 1 0 -42 0Z`,
  bob: 'M35 -18C38 -58 -40 -64 -42 -8C-44 14 -48 26 -36 38Q-8 44 8 30Q2 2 16 -18Z',
  long: 'M34 -22C30 -60 -42 -62 -41 -8C-40 24 -66 48 -56 96Q-24 116 -8 76C2 50 -6 30 4 4Q12 -16 34 -22Z',
  curls:
    'M32 -22a18 18 0 0 0 0 -32a22 22 0 0 0 -34 -14a23 23 0 0 0 -38 12a23 23 0 0 0 -14 38a21 21 0 0 0 14 34a17 17 0 0 0 30 -2Q4 -22 32 -22Z',
  fedora: `${CROP}M-56 -16Q0 -24 62 -22L34 -34L26 -68Q0 -62 -28 -66L-38 -28Z`,
};
const JACKET =
  'M-18 -240C-44 -226 -54 -196 -50 -150C-47 -100 -42 -60 -50 8Q-8 4 43 -34C44 -70 54 -130 46 -180C42 -206 30 -220 16 -230Z';
const BODICE =
  'M-18 -228C-38 -218 -42 -196 -38 -164C-34 -130 -20 -104 -25 -80C-32 -50 -54 -24 -42 20H38C38 -30 26 -64 28 -96C30 -125 52 -144 47 -166C42 -188 26 -208 13 -224Z';

/** Elbow and hand. */
const ARMS = {
  toast: [
    [62, -138],
    [136, -204],
  ],
  hold: [
    [14, -96],
    [104, -136],
  ],
  reach: [
    [36, -104],
    [150, -92],
  ],
  raised: [
    [62, -290],
    [58, -400],
  ],
  shake: [
    [76, -160],
    [104, -262],
  ],
} as const;

/** Knee and ankle, far leg first. */
const LEGS = {
  standing: [
    [
      [30, 172],
      [-30, 336],
    ],
    [
      [6, 174],
      [10, 340],
    ],
  ],
  stool: [
    [
      [128, 52],
      [116, 214],
    ],
    [
      [142, 22],
      [64, 168],
    ],
  ],
  chair: [
    [
      [146, 8],
      [176, 166],
    ],
    [
      [142, -6],
      [120, 166],
    ],
  ],
} as const;

export interface Figure {
  hair: keyof typeof HAIR;
  skin: string;
  clothes: string;
  dress?: boolean;
  arms: keyof typeof ARMS;
  legs: keyof typeof LEGS;
  holding?: Art;
  /** 0 is fully lit and 1 a silhouette. */
  shade: number;
}

const SKIN_TONES = ['#F0B890', '#CF8C5E', '#9A5C38', '#74422A'] as const;
const DRESS_COLOURS = ['#E8452F', '#F7B02F', '#F0708A', '#B8409A'];
const JACKET_COLOURS = ['#1F8A80', '#8E2A3C', '#F2E4CA', '#B8683A'];

function limb(
  [fromX, fromY]: Point,
  [toX, toY]: Point,
  thick: number,
  thin: number,
  colour: string,
): Art {
  const length = Math.hypot(toX - fromX, toY - fromY);
  const offset = (x: number, y: number, distance: number): Point => [
    x + ((fromY - toY) / length) * distance,
    y + ((toX - fromX) / length) * distance,
  ];
  return [
    shape(
      through([
        offset(fromX, fromY, thick),
        offset(toX, toY, thin),
        offset(toX, toY, -thin),
        offset(fromX, fromY, -thick),
      ]),
      colour,
    ),
    circle(fromX, fromY, thick, colour),
    circle(toX, toY, thin, colour),
  ];
}

function body(
  { hair, skin, clothes, dress, arms, legs }: Figure,
  paint: (colour: string) => string,
): Art {
  const [elbow, hand]: readonly [Point, Point] = ARMS[arms];
  const girth = dress ? 0.76 : 1;
  const sleeve = paint(dress ? skin : darken(clothes, 0.18));
  const trousers = mix(clothes, '#1E1C38', 0.82);
  return [
    LEGS[legs].map(([knee, ankle]: readonly [Point, Point]) => [
      limb(knee, ankle, 26 * girth, dress ? 10 : 17, paint(dress ? skin : trousers)),
      place(...ankle, girth, shape('M-18 0H14Q30 10 52 14V24H-18Z', paint('#1A1014'))),
    ]),
    LEGS[legs].map(([knee]) => limb([-4, 4], knee, 41, 27, paint(dress ? clothes : trousers))),
    place(4, -285, 1, shape(HEAD, paint(skin))),
    shape(dress ? BODICE : JACKET, paint(clothes)),
    !dress && shape('M8 -236L20 -232Q48 -200 47 -140Z', paint('#FFF4E0')),
    place(4, -285, 1, [
      line('M18 -8q4 3 9 0M24 20q4 3 9 2', paint(darken(skin, 0.6)), 2),
      shape(HAIR[hair], paint('#26131A')),
      dress && circle(0, 14, 4, paint(BRASS)),
    ]),
    circle(...hand, 15 * girth, paint(skin)),
    limb([-4, -196], elbow, 24 * girth, 18 * girth, sleeve),
    limb(
      elbow,
      [hand[0] * 0.85 + elbow[0] * 0.15, hand[1] * 0.85 + elbow[1] * 0.15],
      18 * girth,
      12 * girth,
      sleeve,
    ),
  ];
}

function person(figure: Figure, { shadow, light }: Mood): Art {
  const [handX, handY] = ARMS[figure.arms][1];
  return [
    // The same figure, nudged and in the light's colour, leaves a rim of light along its edge.
    place(
      3,
      -2.5,
      1,
      body(figure, () => light),
    ),
    place(handX + 6, handY, 1, figure.holding),
    body(figure, (colour) => mix(colour, shadow, figure.shade)),
  ];
}

function heldDrink(name: DrinkName): Art {
  return place(
    0,
    16,
    0.15,
    drink({ ...recipes[name], fizzy: false, frosted: false, inside: false }),
  );
}

export function guest(
  random: Random,
  mood: Mood,
  legs: Figure['legs'],
  shade: number,
  overrides: Partial<Figure> = {},
): Art {
  const dress = overrides.dress ?? random.chance(0.5);
  return person(
    {
      dress,
      legs,
      shade,
      hair: random.pick(
        dress ? (['bun', 'bob', 'long', 'curls'] as const) : (['short', 'short', 'curls'] as const),
      ),
      skin: random.pick(SKIN_TONES),
      clothes: random.pick(dress ? DRESS_COLOURS : JACKET_COLOURS),
      arms: random.pick(['toast', 'hold'] as const),
      holding: heldDrink(
        random.pick(['red-wine', 'cosmopolitan', 'white-wine', 'dry-martini'] as const),
      ),
      ...overrides,
    },
    mood,
  );
}

/** Two guests facing each other across the origin. */
export function couple(
  random: Random,
  mood: Mood,
  legs: Figure['legs'],
  shade: number,
  gap = 170,
): Art {
  const side = (dress: boolean): Art =>
    place(-gap, 0, 1, guest(random, mood, legs, shade, { dress }));
  const dressOnLeft = random.chance(0.5);
  return [side(dressOnLeft), mirrored(side(!dressOnLeft || random.chance(0.2)))];
}

import {
  alpha,
  cycle,
  mirrored,
  moods,
  place,
  radial,
  rect,
  seededRandom,
  svgDocument,
  type Art,
  type MoodName,
  type Point,
} from '../drawing';
import { backBar } from './back-bar';
import { garden } from './garden';
import { harbour } from './harbour';
import { neon } from './neon';
import { piano } from './piano';
import { skyline } from './skyline';
import { speakeasy } from './speakeasy';
import { CENTRE, HEIGHT, WIDTH, type Stage } from './stage';
import { taproom } from './taproom';
import { terrace } from './terrace';
import { tiki } from './tiki';
import { vinyl } from './vinyl';
import { wineCellar } from './wine-cellar';

interface Scene {
  draw: (stage: Stage) => Art;
  /** One for each variant. */
  lighting: readonly [MoodName, MoodName, MoodName];
  /** The point that stays put when the viewpoint moves closer. */
  focus: Point;
}

const scenes = {
  'back-bar': { draw: backBar, lighting: ['amber', 'emerald', 'sapphire'], focus: [300, 500] },
  terrace: { draw: terrace, lighting: ['amber', 'sapphire', 'violet'], focus: [800, 800] },
  neon: { draw: neon, lighting: ['violet', 'sapphire', 'ruby'], focus: [800, 720] },
  piano: { draw: piano, lighting: ['ruby', 'sapphire', 'emerald'], focus: [1050, 600] },
  skyline: { draw: skyline, lighting: ['sapphire', 'ruby', 'teal'], focus: [900, 800] },
  'wine-cellar': { draw: wineCellar, lighting: ['amber', 'teal', 'ruby'], focus: [1200, 1000] },
  taproom: { draw: taproom, lighting: ['teal', 'amber', 'emerald'], focus: [1300, 900] },
  tiki: { draw: tiki, lighting: ['ruby', 'teal', 'violet'], focus: [1500, 700] },
  speakeasy: { draw: speakeasy, lighting: ['emerald', 'amber', 'violet'], focus: [800, 400] },
  harbour: { draw: harbour, lighting: ['sapphire', 'amber', 'emerald'], focus: [1500, 800] },
  vinyl: { draw: vinyl, lighting: ['amber', 'violet', 'teal'], focus: [1200, 900] },
  garden: { draw: garden, lighting: ['teal', 'violet', 'amber'], focus: [1400, 700] },
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof scenes;

const VIEWPOINTS = [
  { reversed: false, zoom: 1 },
  { reversed: true, zoom: 1.06 },
  { reversed: false, zoom: 1.2 },
];

export function sceneSvg(name: SceneName, variant: number): string {
  const { draw, lighting, focus }: Scene = scenes[name];
  const { reversed, zoom } = cycle(VIEWPOINTS, variant);
  const mood = moods[cycle(lighting, variant)];
  const art = draw({ variant, mood, reversed, random: seededRandom(`${variant} ${name}`) });
  const framed = place(focus[0] * (1 - zoom), focus[1] * (1 - zoom), zoom, art);
  // Darker corners draw the eye inwards and give the app's white titles something to sit on.
  const vignette = rect(
    -320,
    -260,
    WIDTH + 640,
    HEIGHT + 460,
    radial([0.5, alpha(mood.shadow, 0)], [1, alpha(mood.shadow, 0.6)]),
  );
  return svgDocument(WIDTH, HEIGHT, [reversed ? mirrored(framed, CENTRE) : framed, vignette]);
}

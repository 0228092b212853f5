import { circle, mirrored, place, spherical, stretched, times } from '../drawing';
import type { Recipe } from './drink';
import {
  cherry,
  coffeeBean,
  iceCube,
  iceStack,
  leaf,
  mint,
  olive,
  parasol,
  pineappleWedge,
  rosemary,
  saltRim,
  skewer,
  straw,
  twist,
  wheel,
} from './garnishes';

const HIGHBALL_ICE = place(0, -108, 1, iceStack(3, 40));
const BALLOON_ICE = place(0, -232, 1.05, iceStack(2, 58));
const ROCKS_ICE = place(0, -120, 1.3, iceStack(2, 54));
const JUNIPER_BERRY = circle(0, 0, 12, spherical('#6A74B8', '#1B1E4A'));

export const recipes = {
  negroni: {
    glass: 'rocks',
    colours: ['#FF4A1C', '#A50818'],
    headroom: 70,
    inside: [place(58, -348, 1.35, wheel('orange')), ROCKS_ICE],
  },
  'old-fashioned': {
    glass: 'rocks',
    colours: ['#F59A1E', '#96360A'],
    headroom: 130,
    inside: [
      place(-14, -184, 2.05, iceCube(), -8),
      place(96, -84, 1.15, cherry()),
      place(122, -416, 1.3, twist('orange'), 12),
    ],
  },
  'dry-martini': {
    glass: 'martini',
    colours: ['#DDE9CB', '#86A8A0'],
    headroom: 36,
    inside: place(
      14,
      -362,
      1,
      skewer([place(-36, 0, 0.9, olive()), place(40, 0, 0.9, olive())]),
      -48,
    ),
  },
  'espresso-martini': {
    glass: 'coupe',
    colours: ['#58280F', '#1A0A06'],
    headroom: 16,
    foam: { colour: '#E6C08C', depth: 38 },
    garnish: [
      place(-30, -438, 1.1, coffeeBean(), 12),
      place(30, -440, 1.1, coffeeBean(), -14),
      place(2, -422, 1.1, coffeeBean()),
    ],
  },
  margarita: {
    glass: 'margarita',
    colours: ['#E6F29A', '#94C244'],
    headroom: 36,
    garnish: [place(0, -440, 1, saltRim(218)), place(196, -446, 0.98, wheel('lime'))],
  },
  mojito: {
    glass: 'highball',
    colours: ['#D5EFB4', '#6CB257'],
    headroom: 34,
    fizzy: true,
    inside: [
      place(0, -80, 1, straw('#1F8A55'), 9),
      HIGHBALL_ICE,
      place(-26, -120, 0.75, wheel('lime')),
      place(36, -280, 0.7, wheel('lime')),
      times(6, (index) =>
        place(index % 2 ? -34 : 30, -90 - index * 50, 0.62, leaf('#1F8A35'), index * 110),
      ),
    ],
    garnish: place(-44, -440, 0.95, mint(), -14),
  },
  spritz: {
    glass: 'balloon',
    colours: ['#FF9420', '#EE3F0A'],
    headroom: 50,
    fizzy: true,
    inside: [
      place(-10, -180, 0.8, straw('#F2582A'), -15),
      BALLOON_ICE,
      place(44, -290, 1.1, wheel('orange')),
    ],
    garnish: place(128, -452, 0.9, wheel('orange')),
  },
  'gin-and-tonic': {
    glass: 'balloon',
    colours: ['#C6EAF0', '#5596B2'],
    headroom: 48,
    fizzy: true,
    inside: [
      BALLOON_ICE,
      place(-52, -300, 1, wheel('lime')),
      place(14, -205, 1.08, rosemary(), 17),
      [-84, -40, 104].map((x) => place(x, -388 + x / 9, 1, JUNIPER_BERRY)),
    ],
  },
  'whisky-sour': {
    glass: 'rocks',
    colours: ['#FBCB55', '#DB8618'],
    headroom: 30,
    foam: { colour: '#FFF4DC', depth: 62 },
    inside: place(0, -130, 1.3, iceStack(1, 52)),
    garnish: [
      place(132, -402, 1.1, wheel('lemon')),
      place(
        -40,
        -392,
        1,
        mirrored(skewer([place(-30, -6, 1, cherry()), place(38, -6, 1, cherry())])),
        7,
      ),
    ],
  },
  cosmopolitan: {
    glass: 'martini',
    colours: ['#FF6C8E', '#CE124E'],
    headroom: 32,
    garnish: place(186, -508, 1, twist('orange'), -12),
  },
  'mai-tai': {
    glass: 'rocks',
    colours: ['#C9480F', '#FFC233'],
    headroom: 40,
    frosted: true,
    inside: [place(-122, -462, 1, parasol('#F0447A'), -24), ROCKS_ICE],
    garnish: [
      place(44, -404, 1.1, mint(), 6),
      place(164, -400, 1.1, pineappleWedge(), 30),
      place(-16, -378, 1, cherry()),
    ],
  },
  'blue-hour': {
    glass: 'coupe',
    colours: ['#1F66FF', '#0A1280'],
    headroom: 30,
    fizzy: true,
    garnish: [
      place(184, -490, 1, twist('lemon'), -10),
      place(
        -48,
        -426,
        1,
        stretched(1, 0.5, [
          times(5, (petal) => place(0, 0, 0.56, leaf('#F4E9FF'), petal * 72)),
          circle(0, 0, 12, '#FFC933'),
        ]),
      ),
    ],
  },
  lager: {
    glass: 'pilsner',
    colours: ['#FFD23A', '#E8930C'],
    headroom: 0,
    foam: { colour: '#FFF9E8', depth: 70 },
    fizzy: true,
    frosted: true,
  },
  'pale-ale': {
    glass: 'nonic',
    colours: ['#F79E1B', '#B24A08'],
    headroom: 0,
    foam: { colour: '#FFF0D0', depth: 48 },
    fizzy: true,
    frosted: true,
  },
  stout: {
    glass: 'tulip',
    colours: ['#33150B', '#120607'],
    headroom: 0,
    foam: { colour: '#F0D9AE', depth: 66 },
    frosted: true,
  },
  'red-wine': { glass: 'wine', colours: ['#A80F34', '#48041A'], headroom: 150 },
  'white-wine': { glass: 'wine', colours: ['#FAF0A8', '#D6B94E'], headroom: 145 },
  rose: { glass: 'wine', colours: ['#FFB0A6', '#EE6478'], headroom: 140 },
  champagne: {
    glass: 'flute',
    colours: ['#FFEBA0', '#E2A93A'],
    headroom: 56,
    foam: { colour: '#FFF9E4', depth: 16 },
    fizzy: true,
  },
  cola: {
    glass: 'highball',
    colours: ['#7A2A0E', '#1E0806'],
    headroom: 36,
    fizzy: true,
    frosted: true,
    inside: [place(10, -80, 1, straw('#DC2626'), -10), HIGHBALL_ICE],
    garnish: place(112, -436, 0.95, wheel('lemon')),
  },
  lemonade: {
    glass: 'highball',
    colours: ['#FFF4B0', '#EDC93C'],
    headroom: 34,
    frosted: true,
    inside: [
      place(-6, -80, 1, straw('#2563EB'), 10),
      HIGHBALL_ICE,
      place(22, -140, 0.85, wheel('lemon')),
      place(-24, -280, 0.85, wheel('lemon')),
    ],
    garnish: [place(-14, -432, 0.6, mint()), place(-114, -436, 0.95, wheel('lemon'))],
  },
} satisfies Record<string, Recipe>;

export type DrinkName = keyof typeof recipes;

import { createHash } from 'node:crypto';
import { darken, lighten } from './colour';

/** A bare colour is spaced evenly among its neighbours. */
type Stop = string | [offset: number, colour: string];

// Keyed by content, so a gradient can be written where it is used and still be defined only once.
const definitions = new Map<string, string>();

function gradient(tag: string, geometry: string, stops: Stop[]): string {
  const body = stops
    .map((stop, index) => {
      const [offset, colour] = typeof stop === 'string' ? [index / (stops.length - 1), stop] : stop;
      return `<stop offset="${offset}" stop-color="${colour}"/>`;
    })
    .join('');
  const id = `paint${contentId(tag + geometry + body)}`;
  definitions.set(id, `<${tag} id="${id}" ${geometry}>${body}</${tag}>`);
  return `url(#${id})`;
}

export function contentId(content: string): string {
  return createHash('sha1').update(content).digest('hex').slice(0, 12);
}

export const vertical = (...stops: Stop[]): string =>
  gradient('linearGradient', 'x2="0" y2="1"', stops);
export const horizontal = (...stops: Stop[]): string => gradient('linearGradient', '', stops);
export const diagonal = (...stops: Stop[]): string => gradient('linearGradient', 'y2="1"', stops);
export const radial = (...stops: Stop[]): string => gradient('radialGradient', '', stops);
/** Shades a round thing lit from the upper left. */
export const spherical = (...stops: Stop[]): string =>
  gradient('radialGradient', 'cx=".36" cy=".3" r=".75"', stops);

export function gradientsUsedIn(markup: string): string {
  const ids = new Set(markup.match(/paint[0-9a-f]{12}/g));
  return [...ids].map((id) => definitions.get(id)).join('');
}

/** Shades an upright polished cylinder. */
export function metal(colour: string): string {
  return horizontal(
    [0, darken(colour, 0.5)],
    [0.28, lighten(colour, 0.45)],
    [0.45, colour],
    [0.85, darken(colour, 0.6)],
    [1, darken(colour, 0.3)],
  );
}

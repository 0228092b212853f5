import { alpha } from './colour';
import { contentId, gradientsUsedIn, radial } from './gradients';

/** SVG markup, nested in painting order. `false` lets a layer be conditional. */
export type Art = string | false | undefined | readonly Art[];
export type Point = readonly [x: number, y: number];
export type Box = readonly [x: number, y: number, width: number, height: number];

function markup(art: Art): string {
  if (!art) return '';
  return typeof art === 'string' ? art : art.map(markup).join('');
}

export function svgDocument(width: number, height: number, art: Art): string {
  const body = markup(art);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke-linecap="round" stroke-linejoin="round"><defs>${gradientsUsedIn(body)}</defs>${body}</svg>`;
}

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: Math.ceil(count) }, (_, index) => make(index));
}

export function polar(degrees: number, radius: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [Math.cos(radians) * radius, Math.sin(radians) * radius];
}

/** Path data joining the points with straight lines. */
export function through(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Path data for many rectangles: one element renders far faster than hundreds. */
export function boxes(list: readonly Box[]): string {
  return list.map(([x, y, width, height]) => `M${x} ${y}h${width}v${height}h${-width}Z`).join('');
}

/** Path data for a round-topped opening. */
export function arch(centre: number, top: number, radius: number, bottom: number): string {
  return `M${centre - radius} ${bottom}V${top + radius}a${radius} ${radius} 0 0 1 ${radius * 2} 0V${bottom}`;
}

export function rect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): Art {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function ellipse(x: number, y: number, radiusX: number, radiusY: number, fill: string): Art {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function circle(x: number, y: number, radius: number, fill: string): Art {
  return ellipse(x, y, radius, radius, fill);
}

export function shape(data: string, fill: string): Art {
  return `<path d="${data}" fill="${fill}"/>`;
}

export function line(data: string, colour: string, width: number): Art {
  return `<path d="${data}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
}

export function ring(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  colour: string,
  width: number,
): Art {
  const half = `a${radiusX} ${radiusY} 0 0 0`;
  return line(
    `M${x - radiusX} ${y}${half} ${radiusX * 2} 0${half} ${-radiusX * 2} 0`,
    colour,
    width,
  );
}

/** Soft light or shadow, without the cost of a blur filter. */
export function glow(
  x: number,
  y: number,
  radius: number,
  colour: string,
  strength: number,
  squash = 1,
): Art {
  const falloff = [1, 0.66, 0.32, 0.1, 0].map((level) => alpha(colour, level * strength));
  return ellipse(x, y, radius, radius * squash, radial(...falloff));
}

function transformed(transform: string, art: Art): Art {
  return `<g transform="${transform}">${markup(art)}</g>`;
}

export function place(x: number, y: number, scale: number, art: Art, degrees = 0): Art {
  return transformed(`translate(${x} ${y}) rotate(${degrees}) scale(${scale})`, art);
}

export function stretched(scaleX: number, scaleY: number, art: Art): Art {
  return transformed(`scale(${scaleX} ${scaleY})`, art);
}

export function mirrored(art: Art, axis = 0): Art {
  return transformed(`matrix(-1 0 0 1 ${axis * 2} 0)`, art);
}

export function symmetric(art: Art, axis = 0): Art {
  return [art, mirrored(art, axis)];
}

export function reflection(surface: number, opacity: number, art: Art): Art {
  return `<g opacity="${opacity}" transform="matrix(1 0 0 -1 0 ${surface * 2})">${markup(art)}</g>`;
}

export function clipped(data: string, art: Art): Art {
  const id = `clip${contentId(data)}`;
  return `<clipPath id="${id}"><path d="${data}"/></clipPath><g clip-path="url(#${id})">${markup(art)}</g>`;
}

// Colours are #RRGGBB. Translucency goes into the colour because an opacity attribute makes librsvg
// allocate a layer for each shape.

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

function hexByte(value: number): string {
  return Math.round(Math.min(255, Math.max(0, value)))
    .toString(16)
    .padStart(2, '0');
}

export function alpha(colour: string, opacity: number): string {
  return colour.slice(0, 7) + hexByte(opacity * 255);
}

export function mix(from: string, to: string, amount: number): string {
  const read = (colour: string, at: number): number => parseInt(colour.slice(at, at + 2), 16);
  const channels = [1, 3, 5].map((at) => read(from, at) * (1 - amount) + read(to, at) * amount);
  return `#${channels.map(hexByte).join('')}`;
}

export const lighten = (colour: string, amount: number): string => mix(colour, '#FFFBEF', amount);
export const darken = (colour: string, amount: number): string => mix(colour, '#0C0510', amount);
export const white = (opacity: number): string => alpha(WHITE, opacity);
export const black = (opacity: number): string => alpha(BLACK, opacity);

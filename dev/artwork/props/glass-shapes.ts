import { cycle, through, times, type Point } from '../drawing';

/** How flat a level circle looks from the viewer's seat. */
export const TILT = 0.15;

type Section = readonly [height: number, radius: number];

export interface GlassShape {
  /** The bowl's outline from bottom to rim. A bowl that starts above zero stands on a stem. */
  sections: readonly Section[];
  bottom: number;
  rim: number;
}

function roundCorners(sections: readonly Section[]): Section[] {
  const cuts = sections.slice(1).flatMap(([height, radius], index) => {
    const [lowHeight, lowRadius] = cycle(sections, index);
    return [0.25, 0.75].map((part): Section => [
      lowHeight + (height - lowHeight) * part,
      lowRadius + (radius - lowRadius) * part,
    ]);
  });
  return [...sections.slice(0, 1), ...cuts, ...sections.slice(-1)];
}

function blown(radiusByHeight: Record<number, number>): GlassShape {
  const corners = Object.entries(radiusByHeight).map(([height, radius]): Section => [
    Number(height),
    radius,
  ]);
  const heights = corners.map(([height]) => height);
  return {
    sections: roundCorners(roundCorners(roundCorners(corners))),
    bottom: Math.min(...heights),
    rim: Math.max(...heights),
  };
}

export const glassShapes = {
  rocks: blown({ 0: 162, 380: 182 }),
  highball: blown({ 0: 104, 440: 120 }),
  martini: blown({ 240: 9, 470: 215 }),
  coupe: blown({ 255: 9, 268: 95, 320: 178, 390: 208, 450: 202 }),
  margarita: blown({ 205: 9, 215: 58, 275: 76, 308: 76, 322: 170, 370: 212, 440: 218 }),
  wine: blown({ 195: 9, 210: 76, 270: 140, 350: 146, 440: 124, 515: 102 }),
  balloon: blown({ 135: 9, 148: 88, 215: 166, 310: 180, 400: 160, 455: 134 }),
  flute: blown({ 160: 8, 190: 40, 280: 68, 400: 72, 525: 58 }),
  pilsner: blown({ 0: 84, 60: 70, 180: 82, 340: 122, 420: 120, 470: 110 }),
  nonic: blown({ 0: 98, 300: 124, 355: 144, 400: 130, 465: 138 }),
  tulip: blown({ 0: 88, 130: 92, 290: 138, 390: 142, 470: 132 }),
} satisfies Record<string, GlassShape>;

export function radiusAt({ sections }: GlassShape, height: number): number {
  const above = sections.findIndex(([sectionHeight]) => sectionHeight > height);
  const index = above === -1 ? sections.length - 1 : Math.max(1, above);
  const [lowHeight, lowRadius] = cycle(sections, index - 1);
  const [highHeight, highRadius] = cycle(sections, index);
  return lowRadius + ((highRadius - lowRadius) * (height - lowHeight)) / (highHeight - lowHeight);
}

/** Points up the bowl, at `across` of its radius: -1 is the left wall and 1 the right. */
export function meridian(
  glass: GlassShape,
  low: number,
  high: number,
  across: number,
  inset = 0,
): Point[] {
  const steps = 40;
  return times(steps + 1, (step) => {
    // Closer together low down, where bowls curve most.
    const height = low + (high - low) * (step / steps) ** 1.6;
    return [Math.max(0, radiusAt(glass, height) - inset) * across, -height];
  });
}

/** Path data for the part of the bowl between two heights. */
export function bowlSlice(glass: GlassShape, low: number, high: number, inset = 0): string {
  const sweep = (height: number, side: number): string => {
    const radius = Math.max(1, radiusAt(glass, height) - inset);
    return `A${radius} ${radius * TILT} 0 0 1 ${radius * side} ${-height}`;
  };
  const up = through(meridian(glass, low, high, -1, inset));
  const down = through(meridian(glass, low, high, 1, inset).reverse()).replace('M', 'L');
  return `${up}${sweep(high, 1)}${down}${sweep(low, -1)}Z`;
}

/** Every venue and menu picture is stored at these widths, in pixels. A new one must be made for stored pictures too. */
export const IMAGE_WIDTHS = [160, 400, 600, 800, 1200, 2000] as const;

/** The smallest stored width that covers `pixels`. */
export function storedWidthFor(pixels: number): number {
  return IMAGE_WIDTHS.find((width) => width >= pixels) ?? Math.max(...IMAGE_WIDTHS);
}

// The mark is the sun just below the horizon, which a stem turns into a coupe, under the first star.

const SIZE = 1024;
const WHITE = '#FFFFFF';
/** Android may crop an adaptive icon to a circle of 66/108 of its width. */
const SAFE_ZONE_SCALE = 0.68;

const PAINTS = `<defs>
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#1E3FB8"/><stop offset=".6" stop-color="#2563EB"/><stop offset="1" stop-color="#3B82F6"/>
  </linearGradient>
  <linearGradient id="sun" x2="0" y2="1">
    <stop stop-color="#FDE68A"/><stop offset="1" stop-color="#FB923C"/>
  </linearGradient>
</defs>`;

function glyph(sunFill: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -504)" fill="${WHITE}">
    <path d="M640 166Q652 238 724 250Q652 262 640 334Q628 262 556 250Q628 238 640 166Z"/>
    <rect x="212" y="362" width="600" height="48" rx="24"/>
    <path d="M488 630H536V750Q536 790 576 790H624A24 24 0 0 1 624 838H400A24 24 0 0 1 400 790H448Q488 790 488 750Z"/>
    <path d="M274 440H750A239 239 0 0 1 274 440Z" fill="${sunFill}"/>
  </g>`;
}

function sky(cornerRadius: number): string {
  return `<rect width="${SIZE}" height="${SIZE}" rx="${cornerRadius}" fill="url(#sky)"/>`;
}

function square(...layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${PAINTS}${layers.join('')}</svg>`;
}

export const marks = {
  appIcon: square(sky(0), glyph('url(#sun)', 1)),
  roundel: square(sky(SIZE / 2), glyph('url(#sun)', 0.98)),
  favicon: square(sky(224), glyph('url(#sun)', 1.22)),
  notification: square(glyph(WHITE, 1.36)),
  adaptiveBackground: square(sky(0)),
  adaptiveForeground: square(glyph('url(#sun)', SAFE_ZONE_SCALE)),
  adaptiveMonochrome: square(glyph(WHITE, SAFE_ZONE_SCALE)),
};

// Draws every icon from one glyph. Run `npm run icons -w client` after a change, and commit the files.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';

const BRAND_COLOR = '#0F6657';
const BACKGROUNDS = {
  none: '',
  square: `<rect width="64" height="64" fill="${BRAND_COLOR}"/>`,
  rounded: `<rect width="64" height="64" rx="14" fill="${BRAND_COLOR}"/>`,
};

function drawIcon(background: keyof typeof BACKGROUNDS, glyphScale: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  ${BACKGROUNDS[background]}
  <g transform="translate(32 32) scale(${glyphScale}) translate(-32 -31)" fill="none" stroke="#fff" stroke-width="4" stroke-linecap="round" stroke-linejoin="round">
    <rect x="14" y="17" width="36" height="33" rx="5"/>
    <path d="M24 12v9M40 12v9M24 35l6 6 11-11"/>
  </g>
</svg>
`;
}

// Launchers crop adaptive and maskable icons, so their glyphs are smaller.
const PNG_ICONS = [
  { path: 'assets/icon.png', width: 1024, svg: drawIcon('square', 0.9) },
  { path: 'assets/adaptive-icon.png', width: 1024, svg: drawIcon('none', 0.6) },
  { path: 'assets/splash-icon.png', width: 512, svg: drawIcon('rounded', 0.9) },
  { path: 'assets/notification-icon.png', width: 96, svg: drawIcon('none', 1.35) },
  { path: 'public/icons/apple-touch.png', width: 180, svg: drawIcon('square', 0.9) },
  { path: 'public/icons/192.png', width: 192, svg: drawIcon('rounded', 0.9) },
  { path: 'public/icons/512.png', width: 512, svg: drawIcon('rounded', 0.9) },
  { path: 'public/icons/maskable.png', width: 512, svg: drawIcon('square', 0.75) },
];

const clientDirectory = join(import.meta.dirname, '..');
await writeFile(join(clientDirectory, 'public/icon.svg'), drawIcon('rounded', 1));
for (const { path, width, svg } of PNG_ICONS) {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render();
  await writeFile(join(clientDirectory, path), image.asPng());
}

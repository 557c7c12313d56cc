// Renders logo.svg to the icon and splash images that app.json names.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { LIGHT_THEME } from '@hatchlore/frontend/constants/theme';
import { Resvg } from '@resvg/resvg-js';

const ASSET_DIRECTORY = path.join(__dirname, '../../frontend/assets');
const CANVAS_SIZE = 1024;
const { primary } = LIGHT_THEME.colors;

const IMAGES = [
  {
    fileName: 'icon.png',
    logoSize: 860,
    background: `<rect width="100%" height="100%" fill="${primary}"/>`,
  },
  // Android masks both of these to a circle of about two thirds of the canvas.
  { fileName: 'adaptive-icon.png', logoSize: 540, background: '' },
  {
    fileName: 'splash-icon.png',
    logoSize: 720,
    background: `<circle cx="50%" cy="50%" r="47%" fill="${primary}"/>`,
  },
];

const logo = readFileSync(path.join(__dirname, 'logo.svg'), 'utf8');

for (const { fileName, logoSize, background } of IMAGES) {
  const offset = (CANVAS_SIZE - logoSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    ${background}
    <g transform="translate(${offset} ${offset}) scale(${logoSize / CANVAS_SIZE})">${logo}</g>
  </svg>`;
  writeFileSync(path.join(ASSET_DIRECTORY, fileName), new Resvg(svg).render().asPng());
}

const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const assets = path.join(__dirname, '../assets');
const mark = fs.readFileSync(path.join(assets, 'mark.svg'), 'utf8');

const accent = '#a34c0a';
const onAccent = { sofa: '#fffcf6', beam: '#f9c374' };
const silhouette = { sofa: '#ffffff', beam: '#ffffff' };

/** `scale` is the mark's share of the width. Android crops adaptive icons and splash images to a circle. */
const pictures = {
  icon: { ...onAccent, scale: 0.76, ground: accent },
  'adaptive-icon': { ...onAccent, scale: 0.48 },
  'monochrome-icon': { ...silhouette, scale: 0.48 },
  'notification-icon': { ...silhouette, scale: 1, size: 96 },
  'splash-light': { sofa: accent, beam: '#e08c2c', scale: 0.84 },
  'splash-dark': { sofa: '#f7efe3', beam: '#f2a349', scale: 0.84 },
  favicon: { ...onAccent, scale: 0.86, ground: accent, radius: 22, size: 96 },
};

function render(name, { sofa, beam, scale, ground = 'none', radius = 0, size = 1024 }) {
  const margin = 50 * (1 - scale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">
    <style>#sofa { color: ${sofa} } #beam { color: ${beam} }</style>
    <rect width="100" height="100" rx="${radius}" fill="${ground}" />
    <g transform="translate(${margin} ${margin}) scale(${scale})">${mark}</g>
  </svg>`;
  return sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(path.join(assets, `${name}.png`));
}

for (const [name, picture] of Object.entries(pictures)) render(name, picture);

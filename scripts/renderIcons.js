// Renders the app icon, logo and splash mark from assets/mark.svg.
import sharp from 'sharp';
import { PALETTES } from '../src/constants/theme.js';

const [startColor, endColor] = PALETTES.dark.gradient;

async function renderTile(cornerRadius) {
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <linearGradient id="fill" x2="1" y2="1">
      <stop stop-color="${startColor}" /><stop offset="1" stop-color="${endColor}" />
    </linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#fill)" />
  </svg>`;
  const mark = await sharp('assets/mark.svg', { density: 144 })
    .extract({ left: 320, top: 330, width: 1408, height: 1408 })
    .resize(1024)
    .toBuffer();
  return sharp(Buffer.from(background))
    .composite([{ input: mark }])
    .toBuffer();
}

await sharp('assets/mark.svg').toFile('assets/mark.png');
await sharp(await renderTile(0))
  .removeAlpha()
  .toFile('assets/icon.png');
await sharp(await renderTile(240))
  .resize(264)
  .toFile('assets/logo.png');

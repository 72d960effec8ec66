// Renders every app icon, the notification icon and the splash logos from assets/logo.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Dropwise/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

const LOGO_SVG = await readFile('assets/logo.svg', 'utf8');
const LOGO_GRID_SIZE = 24;
const SPLASH_LOGO_SIZE_DP = 120;

/** Android tints themed and notification icons, and reads only their alpha channel. */
const MONOCHROME_STYLE = `
  <style>
    #drop { fill: none; stroke: white; stroke-width: 1.6; stroke-linejoin: round }
    #water { fill: white }
  </style>`;

function createBackgroundLayer(cornerRadiusDp = 0) {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop offset="0" stop-color="#0D3442" />
      <stop offset="1" stop-color="#06131A" />
    </linearGradient>
    <rect x="-50%" y="-50%" width="100%" height="100%" rx="${cornerRadiusDp}" fill="url(#background)" />`;
}

function createLogoLayer(sizeDp) {
  const transform = `translate(${-sizeDp / 2} ${-sizeDp / 2}) scale(${sizeDp / LOGO_GRID_SIZE})`;
  return `<g transform="${transform}">${LOGO_SVG}</g>`;
}

/** Renders `layers` on a square canvas whose origin is its center. */
async function writePng(outputPath, { sizeDp, layers, isOpaque = false }, scale) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizeDp * scale}" height="${sizeDp * scale}"
      viewBox="${-sizeDp / 2} ${-sizeDp / 2} ${sizeDp} ${sizeDp}">${layers.join('')}</svg>`;
  const image = sharp(Buffer.from(svg));
  await mkdir(path.dirname(outputPath), { recursive: true });
  await (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(outputPath);
}

// A launcher shows the central 72 dp of a 108 dp adaptive layer; the splash canvas is 288 dp.
const ANDROID_IMAGES = [
  {
    resource: 'mipmap/ic_launcher',
    sizeDp: 48,
    layers: [createBackgroundLayer(10), createLogoLayer(36)],
  },
  { resource: 'mipmap/ic_launcher_background', sizeDp: 108, layers: [createBackgroundLayer()] },
  { resource: 'mipmap/ic_launcher_foreground', sizeDp: 108, layers: [createLogoLayer(56)] },
  {
    resource: 'mipmap/ic_launcher_monochrome',
    sizeDp: 108,
    layers: [MONOCHROME_STYLE, createLogoLayer(48)],
  },
  {
    resource: 'drawable/ic_notification',
    sizeDp: 24,
    layers: [MONOCHROME_STYLE, createLogoLayer(24)],
  },
  {
    resource: 'drawable/bootsplash_logo',
    sizeDp: 288,
    layers: [createLogoLayer(SPLASH_LOGO_SIZE_DP)],
  },
];

// The App Store rejects an icon that has an alpha channel.
const IOS_APP_ICON = {
  sizeDp: 1024,
  layers: [createBackgroundLayer(), createLogoLayer(840)],
  isOpaque: true,
};
const IOS_SPLASH_LOGO = {
  sizeDp: SPLASH_LOGO_SIZE_DP,
  layers: [createLogoLayer(SPLASH_LOGO_SIZE_DP)],
};

for (const image of ANDROID_IMAGES) {
  const [type, name] = image.resource.split('/');
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writePng(`${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`, image, scale);
  }
}

await writePng(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon.png`, IOS_APP_ICON, 1);
for (const scale of IOS_SCALES) {
  const outputPath = `${IOS_ASSET_DIRECTORY}/BootSplashLogo.imageset/logo@${scale}x.png`;
  await writePng(outputPath, IOS_SPLASH_LOGO, scale);
}

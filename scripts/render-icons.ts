/** `npm run icons` draws the app icons and splash images in assets/ from the kite's paths. */
import path from 'node:path';
import sharp from 'sharp';
import { KITE_PATHS } from '@/src/lib/theme/kite-paths';
import { KITE_TAIL_COLOR, PALETTES, type Palette } from '@/src/lib/theme/palette';
import { ROOT_DIRECTORY } from './support/paths';
import { runCommand } from './support/tasks';

interface IconStyle {
  background?: string;
  leftSail: string;
  rightSail: string;
  tail: string;
  outline: string;
  /** Android crops an adaptive icon to its middle two thirds. */
  scale: number;
}

const { light, dark } = PALETTES;
const ON_ACCENT_STYLE = {
  leftSail: light.surface,
  rightSail: dark.accent,
  tail: KITE_TAIL_COLOR,
  outline: dark['on-accent'],
};

function createSplashStyle(palette: Palette): IconStyle {
  const sails = { leftSail: palette['accent-soft'], rightSail: palette.accent };
  return { ...sails, tail: KITE_TAIL_COLOR, outline: palette.text, scale: 8 };
}

const STYLES_BY_FILE_NAME: Record<string, IconStyle> = {
  'icon.png': { ...ON_ACCENT_STYLE, background: light.accent, scale: 8.6 },
  'adaptive-icon.png': { ...ON_ACCENT_STYLE, scale: 5.8 },
  'monochrome-icon.png': {
    leftSail: 'none',
    rightSail: '#000',
    tail: '#000',
    outline: '#000',
    scale: 5.8,
  },
  'splash-light.png': createSplashStyle(light),
  'splash-dark.png': createSplashStyle(dark),
};

function drawIcon(style: IconStyle): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <rect width="1024" height="1024" fill="${style.background ?? 'none'}"/>
    <g transform="translate(512 512) scale(${style.scale}) rotate(16)" stroke="${style.outline}"
       stroke-width="2.4" stroke-linejoin="round" stroke-linecap="round">
      <path d="${KITE_PATHS.leftSail}" fill="${style.leftSail}"/>
      <path d="${KITE_PATHS.rightSail}" fill="${style.rightSail}"/>
      <path d="${KITE_PATHS.bow}" fill="none"/>
      <path d="${KITE_PATHS.tail}" fill="${style.tail}"/>
    </g>
  </svg>`;
}

runCommand(async () => {
  for (const [fileName, style] of Object.entries(STYLES_BY_FILE_NAME)) {
    await sharp(Buffer.from(drawIcon(style))).toFile(path.join(ROOT_DIRECTORY, 'assets', fileName));
  }
});

import sharp, { type OverlayOptions } from 'sharp';

const FONT_PATH =
  require.resolve('@expo-google-fonts/noto-sans-gujarati/400Regular/NotoSansGujarati_400Regular.ttf');

export interface TextBlock {
  text: string;
  left: number;
  top: number;
  size?: number;
  color?: string;
}

interface PhotoOptions {
  width?: number;
  height?: number;
  background?: string;
  /** Clockwise rotation in degrees. */
  angle?: number;
  /** How much a shadow darkens the right edge, from 0 to 1. */
  shadow?: number;
}

function createTextLayer({
  text,
  left,
  top,
  size = 48,
  color = 'black',
}: TextBlock): OverlayOptions {
  const markup = `<span foreground="${color}">${text}</span>`;
  const font = `Noto Sans Gujarati ${size}`;
  return { input: { text: { text: markup, font, fontfile: FONT_PATH, rgba: true } }, left, top };
}

/** Renders a JPEG that imitates a photo of printed text, using only the bundled font. */
export async function renderPhoto(
  blocks: TextBlock[],
  { width = 900, height = 600, background = '#eee', angle = 0, shadow = 0 }: PhotoOptions = {},
): Promise<Buffer> {
  const shadowSvg = `<svg width="${width}" height="${height}">
    <linearGradient id="shadow"><stop stop-opacity="0"/><stop offset="1" stop-opacity="${shadow}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#shadow)"/>
  </svg>`;
  const page = await sharp({ create: { width, height, channels: 3, background } })
    .composite([...blocks.map(createTextLayer), { input: Buffer.from(shadowSvg) }])
    .png()
    .toBuffer();
  return sharp(page).rotate(angle, { background: '#654' }).blur(0.6).jpeg().toBuffer();
}

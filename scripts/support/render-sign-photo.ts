import sharp from 'sharp';

const LINE_HEIGHT = 120;

/** Returns a 1600 × 1200 JPEG of a slightly tilted yellow sign with `lines` of text, on a wall. */
export function renderSignPhoto(lines: string[]): Promise<Buffer> {
  const firstBaseline = 630 - ((lines.length - 1) * LINE_HEIGHT) / 2;
  const textElements = lines.map(
    (line, index) => `<text x="800" y="${firstBaseline + index * LINE_HEIGHT}">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
    <linearGradient id="wall" x2="1" y2="1">
      <stop stop-color="#9aa5ab"/><stop offset="1" stop-color="#56616a"/>
    </linearGradient>
    <rect width="1600" height="1200" fill="url(#wall)"/>
    <g transform="rotate(-2 800 600)">
      <rect x="250" y="340" width="1100" height="520" rx="16" fill="#f2d24b"/>
      <g font-family="sans-serif" font-size="92" font-weight="bold" text-anchor="middle" fill="#222">
        ${textElements.join('')}
      </g>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).blur(0.8).jpeg({ quality: 85 }).toBuffer();
}

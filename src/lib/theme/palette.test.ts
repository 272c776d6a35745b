import { PALETTES } from './palette';

const NOTE_BACKGROUNDS = Object.keys(PALETTES.light).filter((name) => name.startsWith('note-'));
const TEXT_PAIRS = [
  ...['text', 'muted', 'accent'].flatMap((color) =>
    ['background', 'surface', 'accent-soft'].map((background) => [color, background]),
  ),
  ...NOTE_BACKGROUNDS.map((background) => ['icon', background]),
  ...['warning', 'synonym', 'antonym'].map((color) => [color, `${color}-soft`]),
  ['on-accent', 'accent'],
  ['surface', 'danger'],
  ['accent-soft', 'text'],
];

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(PALETTES))(
  'text contrast is at least 4.5 in the %s palette',
  (_name, palette) => {
    const failingPairs = TEXT_PAIRS.filter((pair) => {
      const luminances = pair.map((name) => getLuminance(palette[name]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < 4.5;
    });
    expect(failingPairs).toEqual([]);
  },
);

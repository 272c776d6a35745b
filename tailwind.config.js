const { PALETTES } = require('./src/lib/theme/palette');

module.exports = {
  // The path is absolute because dev/ shares this file.
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [name, `var(--color-${name})`]),
      ),
    },
  },
};

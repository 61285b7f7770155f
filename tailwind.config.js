const tokens = require('./src/theme/tokens.json');

// ThemeProvider sets each variable to the "r g b" channels of the active palette.
const colors = Object.fromEntries(
  Object.keys(tokens.dark).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  // No class uses `dark:`. With the default, 'media', NativeWind throws when its styles load late.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: { card: '14px', control: '12px' }, maxWidth: { content: '720px' } },
  },
};

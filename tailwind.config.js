const {
  colorsByScheme,
  fixedColors,
  fontFamilies,
  radii,
  sizes,
  spacing,
  typeScale,
} = require('./src/shared/config/tokens');

function mapValues(tokens, convertValue) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [name, convertValue(value, name)])
  );
}

const formatPixels = (value) => `${value}px`;

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`, `${__dirname}/dev/gallery/**/*.tsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font family of its own, so `font-bold` must not also set a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      ...fixedColors,
      ...mapValues(colorsByScheme.light, (_value, name) => `var(--${name})`),
    },
    spacing: mapValues({ ...spacing, ...sizes }, formatPixels),
    borderRadius: mapValues(radii, formatPixels),
    fontFamily: fontFamilies,
    fontSize: mapValues(typeScale, (values) => values.map(formatPixels)),
  },
};

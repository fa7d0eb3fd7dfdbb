import { hex as measureContrast } from 'wcag-contrast';
import { colorsByScheme, type ColorName } from './tokens';

const TEXT_COLORS_BY_BACKGROUND: Partial<Record<ColorName, ColorName[]>> = {
  background: ['text', 'secondary', 'accent', 'success', 'danger'],
  surface: ['text', 'secondary', 'accent', 'success', 'danger'],
  muted: ['text', 'secondary'],
  raised: ['text'],
  sand: ['text', 'secondary'],
  text: ['background'],
  accent: ['onAccent'],
  danger: ['onAccent'],
  accentTint: ['onAccentTint', 'secondary'],
  successTint: ['success'],
  warningTint: ['warning'],
  dangerTint: ['danger'],
  closeNote: ['text'],
};

const colorPairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
  textColors.map((text) => [text, background as ColorName])
);

describe.each(Object.entries(colorsByScheme))('the %s theme', (_scheme, colors) => {
  it.each(colorPairs)('gives %s on %s a contrast of at least 4.5', (text, background) => {
    expect(measureContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it('gives an unselected switch or radio button a contrast of at least 3', () => {
    expect(measureContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

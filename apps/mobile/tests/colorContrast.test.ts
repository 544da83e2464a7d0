import { type ColorName, palettes } from '@baton/design';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['accent', 'ai', 'warning', 'success', 'danger'] as const;
const TEXT_COLORS: ColorName[] = ['text', 'textMuted', 'textSubtle', ...TONES];
const FILL_COLORS: ColorName[] = [
  'background',
  'surface',
  'surfaceRaised',
  ...TONES.map(tone => `${tone}Fill` as const),
];
const COLOR_PAIRS: (readonly [text: ColorName, fill: ColorName])[] = [
  ...TEXT_COLORS.flatMap(text => FILL_COLORS.map(fill => [text, fill] as const)),
  ...TONES.map(tone => ['onAccent', tone] as const),
  ['onChannel', 'whatsapp'],
  ['onChannel', 'webchat'],
];

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2.2 defines it. */
function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function computeContrastRatio(textColor: string, fillColor: string) {
  const ratio = (computeLuminance(textColor) + 0.05) / (computeLuminance(fillColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each(Object.entries(palettes))('every %s text colour has 4.5:1 on every fill', (_, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([text, fill]) => computeContrastRatio(colors[text], colors[fill]) < MIN_CONTRAST_RATIO
  );

  expect(failingPairs).toEqual([]);
});

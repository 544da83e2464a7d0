import { duration, fontSize, palettes, radius, spacing } from './tokens';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** Returns a style sheet with every token as a custom property, such as `--color-text-muted`. */
export function buildTokenStyleSheet(): string {
  return `/* Generated from packages/design by \`npm run generate\`. */
:root {
  color-scheme: light dark;
${formatProperties('color', palettes.light, '')}
${formatProperties('spacing', spacing, 'px')}
${formatProperties('radius', radius, 'px')}
${formatProperties('font-size', convertToRem(fontSize), 'rem')}
${formatProperties('duration', duration, 'ms')}
}

@media (prefers-color-scheme: dark) {
  :root {
${formatProperties('color', palettes.dark, '').replaceAll('  ', '    ')}
  }
}
`;
}

/** Text in rem follows the font size that the reader set in the browser. */
function convertToRem(pixelSizes: Record<string, number>): Record<string, number> {
  return Object.fromEntries(
    Object.entries(pixelSizes).map(([name, size]) => [name, size / DEFAULT_ROOT_FONT_SIZE])
  );
}

function formatProperties(
  prefix: string,
  tokens: Record<string, string | number>,
  unit: string
): string {
  return Object.entries(tokens)
    .map(([name, value]) => `  --${prefix}-${name.replace(/[A-Z]/g, '-$&')}: ${value}${unit};`)
    .join('\n')
    .toLowerCase();
}

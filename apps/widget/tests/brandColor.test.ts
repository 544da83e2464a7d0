import { expect, it } from 'vitest';

import { getLuminance, getReadableTextColor } from '../src/brandColor';

function getTextContrast(color: string) {
  const luminance = getLuminance(color) + 0.05;
  return getReadableTextColor(color) === 'white' ? 1.05 / luminance : luminance / 0.05;
}

it('computes the luminance that WCAG defines', () => {
  expect(getLuminance('#ff8000')).toBeCloseTo(0.367, 3);
});

it('gives text a contrast of at least 4.5 on 4,096 evenly spaced colours', () => {
  const colors = Array.from(
    { length: 4096 },
    (_, index) => `#${index.toString(16).padStart(3, '0').replace(/./g, '$&$&')}`
  );

  expect(Math.min(...colors.map(getTextContrast))).toBeGreaterThanOrEqual(4.5);
});

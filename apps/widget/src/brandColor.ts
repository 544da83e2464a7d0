// The luminance at which black and white text have the same contrast ratio, 4.58.
const LUMINANCE_THRESHOLD = 0.179;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns the WCAG relative luminance of `color`, which has the form #rrggbb. */
export function getLuminance(color: string): number {
  return CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

export function getReadableTextColor(backgroundColor: string): 'black' | 'white' {
  return getLuminance(backgroundColor) > LUMINANCE_THRESHOLD ? 'black' : 'white';
}

/** A blank `color` removes both properties, so that the style sheet's defaults apply. */
export function applyBrandColor(element: HTMLElement, color: string): void {
  element.style.setProperty('--color-brand', color);
  element.style.setProperty('--color-on-brand', color && getReadableTextColor(color));
}

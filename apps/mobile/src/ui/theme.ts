import { type ColorName, type Colors, palettes, type ThemeName } from '@baton/design';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export type Tone = 'neutral' | 'accent' | 'ai' | 'warning' | 'success' | 'danger';

export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return palettes[useThemeName()];
}

export function getToneColors(tone: Tone): { text: ColorName; fill: ColorName } {
  return tone === 'neutral'
    ? { text: 'textMuted', fill: 'surfaceRaised' }
    : { text: tone, fill: `${tone}Fill` };
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(buildStyles(palettes.dark)),
    light: StyleSheet.create(buildStyles(palettes.light)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}

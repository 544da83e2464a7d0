import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

import { Screen } from '../ui/Screen';
import { ThemeContext } from '../ui/theme';

/** A screen that is dark in both themes, so that the photo is its brightest part. */
export function DarkScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <Screen>{children}</Screen>
    </ThemeContext>
  );
}

import { createContext, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type FocusTarget, scheduleFocus } from './accessibilityFocus';

/** Records a pressed control in the nearest FocusScope. */
export const RecordPressContext = createContext<((control: FocusTarget) => void) | null>(null);

interface FocusScopeProps {
  isCovered: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Hides `children` from the screen reader while `isCovered`, then returns its focus to the control
 * that was pressed last. React Native cannot report which element has that focus.
 */
export function FocusScope({ isCovered, style, children }: FocusScopeProps): ReactNode {
  const lastPressedControl = useRef<FocusTarget>(null);
  const recordPress = useCallback((control: FocusTarget) => {
    lastPressedControl.current = control;
  }, []);

  useEffect(() => {
    if (!isCovered && lastPressedControl.current) {
      return scheduleFocus(lastPressedControl.current);
    }
  }, [isCovered]);

  return (
    <View aria-hidden={isCovered} collapsable={false} style={style}>
      <RecordPressContext value={recordPress}>{children}</RecordPressContext>
    </View>
  );
}

import { createContext, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FocusScope } from './FocusScope';

export const SheetContext = createContext<((id: string, panel: ReactNode) => void) | null>(null);

/**
 * Draws open sheets above `children`. A native Modal would be a separate window, which neither a
 * toast nor the lock screen could cover.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [panels, setPanels] = useState<ReadonlyMap<string, ReactNode>>(new Map());

  const setPanel = useCallback((id: string, panel: ReactNode) => {
    setPanels(current => {
      const next = new Map(current).set(id, panel);
      if (panel === null) {
        next.delete(id);
      }
      return next;
    });
  }, []);

  return (
    <SheetContext value={setPanel}>
      <FocusScope isCovered={panels.size > 0} style={styles.content}>
        {children}
      </FocusScope>
      {Array.from(panels, ([id, panel], index) => (
        <FocusScope key={id} isCovered={index < panels.size - 1} style={StyleSheet.absoluteFill}>
          {panel}
        </FocusScope>
      ))}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

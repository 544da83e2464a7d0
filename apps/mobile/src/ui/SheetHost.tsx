import { createContext, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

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
      <View aria-hidden={panels.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {Array.from(panels, ([id, panel], index) => (
        <View key={id} aria-hidden={index < panels.size - 1} style={StyleSheet.absoluteFill}>
          {panel}
        </View>
      ))}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

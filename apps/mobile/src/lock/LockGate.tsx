import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLockStatus } from '../session/accountContext';
import { DialogProvider } from '../ui/confirmation';
import { Logo } from '../ui/Logo';

interface LockGateProps {
  lockScreen: ReactNode;
  children: ReactNode;
}

/** Hides `children` without unmounting them, so typed text and a photo in progress survive. */
export function LockGate({ lockScreen, children }: LockGateProps): ReactNode {
  const status = useLockStatus();
  const isHidden = status !== 'unlocked';
  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {status === 'locked' && (
        <View style={StyleSheet.absoluteFill}>
          <DialogProvider>{lockScreen}</DialogProvider>
        </View>
      )}
      {status === 'covered' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Logo />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { alignItems: 'center', justifyContent: 'center' },
});

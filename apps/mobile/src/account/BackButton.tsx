import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { useBackHandler } from '../ui/useBackHandler';

interface BackButtonProps {
  label: string;
  onPress: () => void;
}

/** Returns to the previous sign-in step, as Android's Back button then does too. */
export function BackButton({ label, onPress }: BackButtonProps): ReactNode {
  useBackHandler(onPress);
  return <Button variant="subtle" label={label} onPress={onPress} />;
}

import { createContext, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';
import { Text } from './Text';
import { useRequiredContext } from './useRequiredContext';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks a question in a sheet, and resolves to true if it is confirmed. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}

export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}

/** Provides sheets and confirmations to `children`. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [[current], setQueue] = useState<PendingConfirmation[]>([]);

  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve => setQueue(queue => [...queue, { ...confirmation, resolve }])),
    []
  );

  function submitAnswer(isConfirmed: boolean): void {
    setQueue(queue => queue.slice(1));
    current?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <SheetHost>
        {children}
        {current && (
          <Sheet title={current.title} onClose={() => submitAnswer(false)}>
            <Text color="textMuted">{current.message}</Text>
            <Button
              variant={current.isDestructive ? 'dangerPrimary' : 'primary'}
              label={current.confirmLabel}
              onPress={() => submitAnswer(true)}
            />
            <Button
              variant="secondary"
              label={current.cancelLabel ?? t('common.cancel')}
              onPress={() => submitAnswer(false)}
            />
          </Sheet>
        )}
      </SheetHost>
    </ConfirmationContext>
  );
}

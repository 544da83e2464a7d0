import type { Conversation } from '@baton/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineTooltip } from '../session/OfflineTooltip';
import { useIsOffline } from '../session/sessionContext';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { MODES } from '../ui/ModeBadge';
import { Sheet } from '../ui/Sheet';
import { AssignSheet } from './AssignSheet';
import { ModeSheet } from './ModeSheet';
import { type MenuItem, type SheetName, useMenuItems } from './useMenuItems';

export function ThreadMenu({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const items = useMenuItems(conversation, setSheetName).filter(item => item.isAvailable);

  function closeSheet(): void {
    setSheetName(null);
  }

  function selectItem(item: MenuItem): void {
    closeSheet();
    item.onPress();
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('thread.header.menu')}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <Sheet title={t('thread.menu.title')} onClose={closeSheet}>
          <OfflineTooltip>
            <Card>
              {items.map(item => (
                <ListRow
                  key={item.title}
                  icon={item.icon}
                  title={item.title}
                  isDisabled={isOffline}
                  onPress={() => selectItem(item)}
                />
              ))}
            </Card>
          </OfflineTooltip>
        </Sheet>
      )}
      {sheetName === 'assign' && <AssignSheet conversation={conversation} onClose={closeSheet} />}
      {(sheetName === 'changeMode' || sheetName === 'returnToAutomation') && (
        <ModeSheet
          title={t(`thread.menu.${sheetName}`)}
          modes={sheetName === 'changeMode' ? MODES : ['training', 'automation']}
          conversation={conversation}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

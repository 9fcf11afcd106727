import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation } from './Confirmation';
import { Sheet } from './Sheet';

/** Asks before the customer goes back from a screen that has unsaved input. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const closeSheet = (): void => setBlockedAction(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // Any other action is the screen's own, and passes its input on.
    if (action.type === 'GO_BACK' || action.type === 'POP') setBlockedAction(action);
    else navigation.dispatch(action);
  });

  function discardChanges(): void {
    closeSheet();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Sheet isVisible={blockedAction !== null} onClose={closeSheet}>
      <Confirmation
        icon="pencil-off"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={discardChanges}
        onCancel={closeSheet}
      />
    </Sheet>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeleteMutation } from '../api/collection';
import { useCloseEditor } from '../hooks/useCloseEditor';
import { Confirmation } from './Confirmation';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';

interface DeleteButtonProps {
  itemId: string;
  itemName: string;
  /** Says what the customer loses. */
  message: string;
  mutation: DeleteMutation;
}

/** Asks for confirmation, deletes the item, and closes its editor. */
export function DeleteButton({
  itemId,
  itemName,
  message,
  mutation,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const closeEditor = useCloseEditor();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="danger"
        accessibilityLabel={t('common.deleteItem', { name: itemName })}
        onPress={() => setIsConfirming(true)}
      />
      <Sheet isVisible={isConfirming && !mutation.isSuccess} onClose={closeSheet}>
        <Confirmation
          icon="trash-can-outline"
          title={t('common.deleteQuestion', { name: itemName })}
          message={message}
          confirmLabel={t('common.delete')}
          mutation={mutation}
          onConfirm={() =>
            mutation.mutate(itemId, {
              onSuccess: () => closeEditor(t('common.itemDeleted', { name: itemName })),
            })
          }
          onCancel={closeSheet}
        />
      </Sheet>
    </>
  );
}

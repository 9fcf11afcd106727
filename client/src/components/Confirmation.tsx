import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '../constants/icons';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ErrorNotice } from './Notice';
import { Text } from './Text';

interface ConfirmationProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** The request that `onConfirm` starts. */
  mutation?: { isPending: boolean; error: Error | null };
}

/** The content of a `Sheet` that asks before a destructive action. */
export function Confirmation({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  mutation,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="items-center gap-1.5 pb-1">
        <IconTile icon={icon} size="large" color="danger" backgroundColor="danger-tint" />
        <Text variant="title" role="heading" className="mt-2 text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      <ErrorNotice error={mutation?.error ?? null} />
      <View className="gap-2.5">
        <Button
          label={confirmLabel}
          variant="danger"
          isLoading={mutation?.isPending}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
      </View>
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_TEXT_LENGTH,
  savedAddressInputSchema,
  type Place,
  type SavedAddress,
} from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSaveAddress } from '../../api/addresses';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { getAddressIcon } from '../../utils/addresses';

const formSchema = savedAddressInputSchema.pick({ name: true });

interface SaveAddressSheetProps {
  /** The sheet is open while this is set. */
  place: Place | null;
  /** The address to replace. */
  address?: SavedAddress;
  onClose: () => void;
  /** Receives the confirmation to show. */
  onSaved: (message: string) => void;
}

export function SaveAddressSheet({
  place,
  address,
  onClose,
  onSaved,
}: SaveAddressSheetProps): ReactElement {
  const { t } = useTranslation();
  const saving = useSaveAddress();
  const { control, handleSubmit, setValue, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: address?.name ?? '' },
  });

  function handleSaved(): void {
    reset();
    onClose();
    onSaved(t('picker.save.saved'));
  }

  const saveAddress = handleSubmit(({ name }) => {
    if (place)
      saving.mutate({ id: address?.id, input: { name, place } }, { onSuccess: handleSaved });
  });

  return (
    <Sheet isVisible={place !== null} onClose={onClose}>
      <Text variant="title" role="heading">
        {t('picker.save.title')}
      </Text>
      <FormField
        control={control}
        name="name"
        label={t('picker.save.nameLabel')}
        placeholder={t('picker.save.namePlaceholder')}
        maxLength={MAX_TEXT_LENGTH.addressName}
        autoCapitalize="words"
      />
      <View className="flex-row gap-2">
        {[t('picker.save.home'), t('picker.save.office')].map((name) => (
          <Chip
            key={name}
            label={name}
            icon={getAddressIcon({ name })}
            onPress={() => setValue('name', name, { shouldValidate: true })}
          />
        ))}
      </View>
      <ErrorNotice error={saving.error} />
      <Button label={t('common.save')} isLoading={saving.isPending} onPress={saveAddress} />
    </Sheet>
  );
}

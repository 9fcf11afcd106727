import { zodResolver } from '@hookform/resolvers/zod';
import {
  deliveryItemSchema,
  itemTypeSchema,
  MAX_TEXT_LENGTH,
  type DeliveryItem,
} from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CompactRow } from '../../components/CompactRow';
import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { DeliveryItemRow } from '../../components/order/DeliveryItemRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ITEM_TYPE_ICONS } from '../../constants/icons';

const EMPTY_ITEM: DeliveryItem = {
  type: 'package',
  recipientName: '',
  recipientPhone: '',
  note: '',
};

interface DeliveryDetailsProps {
  item?: DeliveryItem;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
  onItemChange: (item: DeliveryItem) => void;
}

/** A row that summarizes the item and its recipient, and the sheet that edits them. */
export function DeliveryDetails({
  item,
  isEditing,
  onEditingChange,
  onItemChange,
}: DeliveryDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(deliveryItemSchema),
    defaultValues: item ?? EMPTY_ITEM,
  });
  const { value: selectedType, onChange: selectType } = useController({
    control,
    name: 'type',
  }).field;

  const saveItem = handleSubmit((validItem) => {
    onItemChange(validItem);
    onEditingChange(false);
  });

  return (
    <View>
      {item ? (
        <DeliveryItemRow item={item} onPress={() => onEditingChange(true)} />
      ) : (
        <CompactRow
          icon={<Icon name="package-variant-plus" size={24} />}
          title={t('booking.delivery.add')}
          detail={t('booking.delivery.addHint')}
          onPress={() => onEditingChange(true)}
        />
      )}
      <Sheet isVisible={isEditing} onClose={() => onEditingChange(false)}>
        <Text variant="title" role="heading">
          {t('booking.delivery.title')}
        </Text>
        <View role="radiogroup" aria-label={t('booking.delivery.title')} className="flex-row gap-2">
          {itemTypeSchema.options.map((type) => (
            <Touchable
              key={type}
              role="radio"
              aria-checked={type === selectedType}
              onPress={() => selectType(type)}
              className={`flex-1 items-center gap-1 rounded-control border-2 py-2.5 ${type === selectedType ? 'border-ink bg-brand-tint' : 'border-border bg-white'}`}
            >
              <Icon name={ITEM_TYPE_ICONS[type]} size={24} />
              <Text variant="captionBold">{t(`order.itemTypes.${type}`)}</Text>
            </Touchable>
          ))}
        </View>
        <FormField
          control={control}
          name="recipientName"
          label={t('booking.delivery.recipientName')}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('recipientPhone')}
        />
        <FormField
          control={control}
          name="recipientPhone"
          label={t('booking.delivery.recipientPhone')}
          placeholder="0812-3456-7890"
          inputMode="tel"
          autoComplete="off"
        />
        <FormField
          control={control}
          name="note"
          label={t('common.optional', { label: t('booking.delivery.note') })}
          placeholder={t('booking.delivery.notePlaceholder')}
          maxLength={MAX_TEXT_LENGTH.itemNote}
        />
        <Button label={t('booking.delivery.save')} onPress={saveItem} />
      </Sheet>
      <DiscardChangesSheet hasChanges={formState.isDirty} />
    </View>
  );
}

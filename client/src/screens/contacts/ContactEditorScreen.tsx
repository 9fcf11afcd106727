import { zodResolver } from '@hookform/resolvers/zod';
import { emergencyContactInputSchema } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteEmergencyContact, useSaveEmergencyContact } from '../../api/emergencyContacts';
import { Chip } from '../../components/Chip';
import { DeleteButton } from '../../components/DeleteButton';
import { FormField } from '../../components/FormField';
import { FormPage } from '../../components/layouts/FormPage';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import type { ScreenProps } from '../../navigation/routes';
import { formatPhone } from '../../utils/formatters';

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>): ReactElement {
  const { contact } = route.params;
  const { t } = useTranslation();
  const closeEditor = useCloseEditor();
  const saving = useSaveEmergencyContact();
  const deletion = useDeleteEmergencyContact();
  const { control, handleSubmit, formState, setFocus, setValue } = useForm({
    resolver: zodResolver(emergencyContactInputSchema),
    defaultValues: {
      name: contact?.name ?? '',
      phone: formatPhone(contact?.phone ?? ''),
      relation: contact?.relation ?? '',
    },
  });

  const saveContact = handleSubmit((input) =>
    saving.mutate(
      { id: contact?.id, input },
      { onSuccess: ({ name }) => closeEditor(t('common.itemSaved', { name })) },
    ),
  );

  return (
    <FormPage
      title={contact ? t('account.contacts.edit') : t('account.contacts.add')}
      action={
        contact && (
          <DeleteButton
            itemId={contact.id}
            itemName={contact.name}
            message={t('account.contacts.deleteMessage')}
            mutation={deletion}
          />
        )
      }
      mutation={saving}
      hasChanges={formState.isDirty}
      onSubmit={saveContact}
    >
      <FormField
        control={control}
        name="name"
        label={t('account.contacts.name')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormField
        control={control}
        name="phone"
        label={t('signIn.phoneLabel')}
        placeholder="0812-3456-7890"
        inputMode="tel"
        autoComplete="off"
      />
      <FormField control={control} name="relation" label={t('account.contacts.relation')} />
      <View className="flex-row flex-wrap gap-2">
        {t('account.contacts.commonRelations', { returnObjects: true }).map((relation) => (
          <Chip
            key={relation}
            label={relation}
            onPress={() =>
              setValue('relation', relation, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </View>
    </FormPage>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TEXT_LENGTH, profileInputSchema } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateProfile } from '../../api/profile';
import { FormField } from '../../components/FormField';
import { FormPage } from '../../components/layouts/FormPage';
import { Notice } from '../../components/Notice';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import type { ScreenProps } from '../../navigation/routes';

export function EditNameScreen({ route }: ScreenProps<'EditName'>): ReactElement {
  const { t } = useTranslation();
  const closeEditor = useCloseEditor();
  const saving = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: route.params,
  });
  const saveName = handleSubmit((input) =>
    saving.mutate(input, { onSuccess: () => closeEditor(t('account.name.saved')) }),
  );

  return (
    <FormPage
      title={t('account.name.title')}
      mutation={saving}
      hasChanges={formState.isDirty}
      onSubmit={saveName}
    >
      <FormField
        control={control}
        name="name"
        label={t('account.name.label')}
        maxLength={MAX_TEXT_LENGTH.personName}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
      />
      <Notice tone="info" icon="eye-off-outline" message={t('account.name.privacy')} />
    </FormPage>
  );
}

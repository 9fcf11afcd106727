import { zodResolver } from '@hookform/resolvers/zod';
import { childInputSchema, MAX_TEXT_LENGTH, type School } from '@jekpas/contracts';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteChild, useSaveChild } from '../../api/children';
import { DeleteButton } from '../../components/DeleteButton';
import { FormField } from '../../components/FormField';
import { FormPage } from '../../components/layouts/FormPage';
import { Text } from '../../components/Text';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import type { ScreenProps } from '../../navigation/routes';
import { SchoolField } from './SchoolField';
import { SchoolSearch } from './SchoolSearch';

export function ChildEditorScreen({ route }: ScreenProps<'ChildEditor'>): ReactElement {
  const { child } = route.params;
  const { t } = useTranslation();
  const closeEditor = useCloseEditor();
  const saving = useSaveChild();
  const deletion = useDeleteChild();
  const [school, setSchool] = useState(child?.school);
  const [isSearching, setIsSearching] = useState(false);
  const { control, handleSubmit, formState, setFocus, setValue } = useForm({
    resolver: zodResolver(childInputSchema),
    defaultValues: {
      nickname: child?.nickname ?? '',
      grade: child?.grade ?? '',
      schoolId: child?.schoolId ?? '',
      studentId: child?.studentId ?? '',
    },
  });

  function selectSchool(selectedSchool: School): void {
    setSchool(selectedSchool);
    setValue('schoolId', selectedSchool.id, { shouldDirty: true, shouldValidate: true });
    setIsSearching(false);
  }

  const saveChild = handleSubmit((input) =>
    saving.mutate(
      { id: child?.id, input },
      { onSuccess: ({ nickname }) => closeEditor(t('common.itemSaved', { name: nickname })) },
    ),
  );

  return (
    <View className="flex-1">
      <View className="flex-1" aria-hidden={isSearching}>
        <FormPage
          title={child ? t('child.edit') : t('child.add')}
          action={
            child && (
              <DeleteButton
                itemId={child.id}
                itemName={child.nickname}
                message={t('child.deleteMessage')}
                mutation={deletion}
              />
            )
          }
          mutation={saving}
          hasChanges={formState.isDirty}
          onSubmit={saveChild}
        >
          {!child && <Text color="muted">{t('child.introduction')}</Text>}
          <FormField
            control={control}
            name="nickname"
            label={t('child.nickname')}
            maxLength={MAX_TEXT_LENGTH.nickname}
            autoCapitalize="words"
            autoComplete="off"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('grade')}
          />
          <FormField
            control={control}
            name="grade"
            label={t('child.grade')}
            placeholder={t('child.gradePlaceholder')}
            autoCapitalize="characters"
          />
          <SchoolField
            school={school}
            hasError={formState.errors.schoolId !== undefined}
            onPress={() => setIsSearching(true)}
          />
          <FormField
            control={control}
            name="studentId"
            label={t('common.optional', { label: t('child.studentId') })}
            placeholder={t('child.studentIdPlaceholder')}
            autoCorrect={false}
          />
        </FormPage>
      </View>
      {isSearching && (
        <SchoolSearch onSelect={selectSchool} onClose={() => setIsSearching(false)} />
      )}
    </View>
  );
}

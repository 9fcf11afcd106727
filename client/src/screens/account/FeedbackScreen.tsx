import { zodResolver } from '@hookform/resolvers/zod';
import { feedbackInputSchema, MAX_TEXT_LENGTH } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSendFeedback } from '../../api/feedback';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/FormField';
import { FormPage } from '../../components/layouts/FormPage';
import { Page } from '../../components/layouts/Page';
import { Notice } from '../../components/Notice';
import { APP_VERSION, DEVICE_MODEL } from '../../constants/appInfo';
import type { ScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/formatters';

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>): ReactElement {
  const { t } = useTranslation();
  const sending = useSendFeedback();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(feedbackInputSchema),
    defaultValues: { text: '', appVersion: APP_VERSION, deviceModel: DEVICE_MODEL },
  });

  if (sending.isSuccess) {
    return (
      <Page
        title={t('account.feedback.title')}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          illustration="success"
          title={t('account.feedback.sentTitle')}
          message={t('account.feedback.sentMessage')}
        />
      </Page>
    );
  }

  return (
    <FormPage
      title={t('account.feedback.title')}
      submitLabel={t('account.feedback.send')}
      mutation={sending}
      hasChanges={formState.isDirty}
      onSubmit={handleSubmit((input) => sending.mutate(input))}
    >
      <FormField
        control={control}
        name="text"
        label={t('account.feedback.label')}
        placeholder={t('account.feedback.placeholder')}
        maxLength={MAX_TEXT_LENGTH.feedback}
        multiline
        autoFocus
      />
      <Notice
        tone="info"
        icon="cellphone-information"
        title={joinDetails(`Jekpas ${APP_VERSION}`, DEVICE_MODEL)}
        message={t('account.feedback.attachedInfo')}
      />
    </FormPage>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRequestCode } from '../../api/auth';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { BrandPage } from '../../components/layouts/BrandPage';
import { ErrorNotice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { getLockEnd, LockNotice } from './LockNotice';
import { SignInHeader } from './SignInHeader';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const codeRequest = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { phone: '' },
  });
  const lockEnd = getLockEnd(codeRequest.error);

  const requestCode = handleSubmit(({ phone }) =>
    codeRequest.mutate(phone, {
      onSuccess: (resendAt) => navigation.navigate('VerifyCode', { phone, resendAt }),
    }),
  );

  return (
    <BrandPage
      header={<SignInHeader />}
      hasOverlap={false}
      footer={
        <>
          {lockEnd ? <LockNotice lockEnd={lockEnd} /> : <ErrorNotice error={codeRequest.error} />}
          <Button
            label={t('signIn.sendCode')}
            icon="message-text"
            isLoading={codeRequest.isPending}
            onPress={requestCode}
          />
        </>
      }
    >
      <View className="gap-1">
        <Text variant="title" role="heading">
          {t('signIn.phoneTitle')}
        </Text>
        <Text color="muted">{t('signIn.phoneHint')}</Text>
      </View>
      <FormField
        control={control}
        name="phone"
        label={t('signIn.phoneLabel')}
        isLabelHidden
        prefix="+62"
        placeholder="812-3456-7890"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => requestCode()}
      />
    </BrandPage>
  );
}

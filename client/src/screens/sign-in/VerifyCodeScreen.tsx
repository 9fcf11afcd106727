import type { Timestamp } from '@jekpas/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRequestCode, useVerifyCode } from '../../api/auth';
import { getErrorDetails, hasErrorCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Page } from '../../components/layouts/Page';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ToastContext';
import { useHasPassed, useRemainingSeconds } from '../../hooks/useDeadline';
import { useDescribeError } from '../../hooks/useDescribeError';
import type { ScreenProps } from '../../navigation/routes';
import { formatCountdown, formatPhone } from '../../utils/formatters';
import { CodeInput } from './CodeInput';
import { getLockEnd, LockNotice } from './LockNotice';

function isCodeRefused(error: Error | null): boolean {
  return hasErrorCode(error, 'code_incorrect', 'code_expired', 'phone_locked');
}

interface ResendButtonProps {
  resendAt: Timestamp;
  isLoading: boolean;
  onPress: () => void;
}

function ResendButton({ resendAt, ...buttonProps }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(resendAt);
  const label =
    remainingSeconds > 0
      ? t('signIn.resendIn', { time: formatCountdown(remainingSeconds) })
      : t('signIn.resend');
  return <Button label={label} isDisabled={remainingSeconds > 0} {...buttonProps} />;
}

export function VerifyCodeScreen({ navigation, route }: ScreenProps<'VerifyCode'>): ReactElement {
  const { phone, resendAt } = route.params;
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const showToast = useShowToast();
  const verification = useVerifyCode(useSession().signIn);
  const codeRequest = useRequestCode();
  const [inputKey, setInputKey] = useState(0);
  const clearInput = (): void => setInputKey((key) => key + 1);

  const lockEnd = getLockEnd(verification.error) ?? getLockEnd(codeRequest.error);
  const isLocked = !useHasPassed(lockEnd) && lockEnd !== undefined;
  const error = lockEnd ? null : verification.error;
  const { attemptsLeft } = getErrorDetails(error);

  function verifyCode(code: string): void {
    verification.mutate(
      { phone, code },
      { onError: (cause) => isCodeRefused(cause) && clearInput() },
    );
  }

  function handleCodeResent(nextResendAt: Timestamp): void {
    navigation.setParams({ resendAt: nextResendAt });
    verification.reset();
    clearInput();
    showToast(t('signIn.codeResent'));
  }

  function renderAction(): ReactElement {
    const { isPending, isError, variables } = verification;
    if (isPending || (isError && !isCodeRefused(verification.error))) {
      const label = isPending ? t('signIn.verifying') : t('common.tryAgain');
      return (
        <Button label={label} isLoading={isPending} onPress={() => verifyCode(variables.code)} />
      );
    }
    return (
      <ResendButton
        resendAt={lockEnd ?? resendAt}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(phone, { onSuccess: handleCodeResent })}
      />
    );
  }

  return (
    <Page title={t('signIn.codeTitle')} footer={renderAction()}>
      <View className="gap-0.5 py-2">
        <Text color="muted">{t('signIn.codeSentTo')}</Text>
        <Text variant="headline">{formatPhone(phone)}</Text>
      </View>
      <CodeInput
        key={inputKey}
        hasError={isCodeRefused(error)}
        isEditable={!isLocked}
        onComplete={verifyCode}
      />
      {error && (
        <FieldError
          message={
            attemptsLeft ? t('signIn.wrongCode', { count: attemptsLeft }) : describeError(error)
          }
        />
      )}
      {lockEnd ? <LockNotice lockEnd={lockEnd} /> : <ErrorNotice error={codeRequest.error} />}
      <Notice tone="warning" icon="shield-lock" message={t('signIn.codeWarning')} />
    </Page>
  );
}

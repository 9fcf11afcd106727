import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { DiscardChangesSheet } from '../DiscardChangesSheet';
import { ErrorNotice } from '../Notice';
import { Page, type PageProps } from './Page';

interface FormPageProps extends Omit<PageProps, 'footer'> {
  /** Defaults to "Save". */
  submitLabel?: string;
  onSubmit: () => void;
  /** The request that `onSubmit` starts. */
  mutation: { isPending: boolean; error: Error | null };
  hasChanges: boolean;
}

export function FormPage({
  submitLabel,
  onSubmit,
  mutation,
  hasChanges,
  ...pageProps
}: FormPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Page
        {...pageProps}
        footer={
          <>
            <ErrorNotice error={mutation.error} />
            <Button
              label={submitLabel ?? t('common.save')}
              isLoading={mutation.isPending}
              onPress={onSubmit}
            />
          </>
        }
      />
      <DiscardChangesSheet hasChanges={hasChanges} />
    </>
  );
}

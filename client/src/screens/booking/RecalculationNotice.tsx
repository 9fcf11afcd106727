import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';

export function RecalculationNotice({
  previousTotal,
  total,
}: {
  previousTotal: number;
  total: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRupiah } = useFormatters();

  if (total === previousTotal)
    return <Notice tone="success" icon="refresh" message={t('booking.sameTotal')} />;
  return (
    <Notice
      tone="warning"
      icon="swap-vertical"
      title={t('booking.changedTotal', {
        previousTotal: formatRupiah(previousTotal),
        total: formatRupiah(total),
      })}
      message={t('booking.changedTotalReason')}
    />
  );
}

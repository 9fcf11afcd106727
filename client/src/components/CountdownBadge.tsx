import type { Timestamp } from '@jekpas/contracts';
import type { ReactElement } from 'react';

import { useRemainingSeconds } from '../hooks/useDeadline';
import { formatCountdown } from '../utils/formatters';
import { Badge, type BadgeAppearance } from './Badge';

interface CountdownBadgeProps extends BadgeAppearance {
  deadline: Timestamp;
  formatLabel: (time: string) => string;
}

export function CountdownBadge({
  deadline,
  formatLabel,
  ...appearance
}: CountdownBadgeProps): ReactElement {
  const remainingSeconds = useRemainingSeconds(deadline);
  return <Badge label={formatLabel(formatCountdown(remainingSeconds))} {...appearance} />;
}

import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? <Icon name="check-circle" /> : <Icon name="circle-outline" color="subtle" />;
}

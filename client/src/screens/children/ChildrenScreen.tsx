import { MAX_CHILDREN } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildren } from '../../api/children';
import { ChildCard } from '../../components/ChildCard';
import { EmptyState } from '../../components/EmptyState';
import { CollectionPage } from '../../components/layouts/CollectionPage';
import type { ScreenProps } from '../../navigation/routes';

export function ChildrenScreen({ navigation }: ScreenProps<'Children'>): ReactElement {
  const { t } = useTranslation();
  return (
    <CollectionPage
      title={t('child.listTitle')}
      query={useChildren()}
      emptyState={
        <EmptyState
          illustration="backpack"
          title={t('child.emptyTitle')}
          message={t('child.introduction')}
        />
      }
      addLabel={t('child.add')}
      onAdd={() => navigation.navigate('ChildEditor', {})}
      maxItemCount={MAX_CHILDREN}
      limitMessage={t('errors.child_limit')}
    >
      {(children) => children.map((child) => <ChildCard key={child.id} child={child} />)}
    </CollectionPage>
  );
}

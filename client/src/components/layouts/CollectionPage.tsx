import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { QueryContent } from '../QueryContent';
import { Page } from './Page';

interface CollectionPageProps<Item> {
  title: string;
  query: UseQueryResult<Item[]>;
  emptyState: ReactNode;
  addLabel: string;
  onAdd: () => void;
  maxItemCount: number;
  /** Shown in place of calling `onAdd` when the collection is full. */
  limitMessage: string;
  children: (items: Item[]) => ReactNode;
}

/** A page that lists one of the customer's collections, with a button that adds to it. */
export function CollectionPage<Item>({
  title,
  query,
  emptyState,
  addLabel,
  onAdd,
  maxItemCount,
  limitMessage,
  children,
}: CollectionPageProps<Item>): ReactElement {
  const [wasRefused, setWasRefused] = useState(false);
  const isFull = (query.data?.length ?? 0) >= maxItemCount;

  return (
    <Page
      title={title}
      footer={
        <>
          {isFull && wasRefused && (
            <Notice tone="danger" icon="alert-circle" message={limitMessage} />
          )}
          <Button
            label={addLabel}
            icon="plus"
            onPress={isFull ? () => setWasRefused(true) : onAdd}
          />
        </>
      }
    >
      <QueryContent query={query}>
        {(items) => (items.length === 0 ? emptyState : children(items))}
      </QueryContent>
    </Page>
  );
}

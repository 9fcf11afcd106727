import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '../constants/theme';
import { Divider } from './Divider';

interface CardProps {
  /** Casts a shadow, for the card that overlaps a header. */
  isRaised?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({ isRaised = false, className = '', children }: CardProps): ReactElement {
  return (
    <View
      className={`rounded-card bg-white p-4 ${isRaised ? '' : 'border border-border'} ${className}`}
      style={isRaised && SHADOWS.card}
    >
      {children}
    </View>
  );
}

/** A card of `ListRow` elements with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-card border border-border bg-white px-4 py-1">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`rounded-xl bg-surface p-4 ${className}`} {...props} />;
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="overflow-hidden rounded-xl bg-surface">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a card in a virtualised list, where no view can wrap the whole card. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  const corners = `${isFirst ? 'rounded-t-xl' : ''} ${isLast ? 'rounded-b-xl' : ''}`;
  return (
    <View className={`overflow-hidden bg-surface ${corners}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

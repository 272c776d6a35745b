import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { Kite, type KitePose } from './kite';

interface EmptyStateProps extends PropsWithChildren {
  pose: KitePose;
  title?: string;
  message: string;
}

/** Fills a `ScrollBody` with the kite, what has happened, and `children` for what to do next. */
export function EmptyState({ pose, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2.5 px-4 py-4">
      <Kite pose={pose} />
      {title !== undefined && (
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
      )}
      <AppText color="muted" className="max-w-72 text-center">
        {message}
      </AppText>
      {children}
    </View>
  );
}

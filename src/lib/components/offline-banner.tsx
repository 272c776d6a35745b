import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/src/lib/hooks/use-is-online';
import { Banner } from './banner';

/** Shows `message` under a screen's header while the phone is offline. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <View className="px-3 pb-2.5">
      <Banner icon="wifi-off" message={message} />
    </View>
  );
}

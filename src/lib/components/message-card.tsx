import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/src/lib/theme/palette';
import { AlertText } from './alert-text';
import { Card } from './card';
import { Icon, type IconName } from './icon';

interface MessageCardProps extends PropsWithChildren {
  icon: IconName;
  iconColor?: ColorName;
  message: string;
}

/** Replaces a result, and says why there is none. `children` are what to do next. */
export function MessageCard({
  icon,
  iconColor = 'danger',
  message,
  children,
}: MessageCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Icon name={icon} color={iconColor} />
        <AlertText weight="medium" className="flex-1">
          {message}
        </AlertText>
      </View>
      {children}
    </Card>
  );
}

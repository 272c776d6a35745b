import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AlertText } from './alert-text';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, message, action }: BannerProps): ReactElement {
  return (
    <View className="min-h-10 flex-row items-center gap-2.5 rounded-xl bg-warning-soft px-3">
      <Icon name={icon} size={20} color="warning" />
      <AlertText variant="small" color="warning" className="flex-1 py-2">
        {message}
      </AlertText>
      {action && (
        <Touchable onPress={action.onPress} className="min-h-12 max-w-[40%] justify-center px-1">
          <AppText variant="label" color="warning" className="underline">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../app-text';
import { Icon, type IconName } from '../icon';

export interface RowContentProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
}

/** The icon, label and value of a settings row. `children` is its trailing control. */
export function RowContent({
  icon,
  label,
  description,
  value,
  isDestructive = false,
  children,
}: PropsWithChildren<RowContentProps>): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center gap-3.5 px-4 py-2">
      <Icon name={icon} color={isDestructive ? 'danger' : 'icon'} />
      <View className="flex-1">
        <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="small" color="muted">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="small" color="muted">
          {value}
        </AppText>
      )}
      {children}
    </View>
  );
}

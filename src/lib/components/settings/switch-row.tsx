import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSetting, useUpdateSettings } from '@/src/lib/hooks/use-settings';
import { Touchable } from '../touchable';
import { RowContent, type RowContentProps } from './row-content';

interface SwitchRowProps extends RowContentProps {
  setting: 'autoSpeak' | 'saveHistory';
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ setting, ...rowProps }: SwitchRowProps): ReactElement {
  const isOn = useSetting(setting);
  const updateSettings = useUpdateSettings();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={rowProps.label}
      onPress={() => updateSettings({ [setting]: !isOn })}
    >
      <RowContent {...rowProps}>
        <View
          className={`h-7 w-12 justify-center rounded-full px-[3px] ${isOn ? 'items-end bg-accent' : 'items-start bg-muted'}`}
        >
          <View className="h-[22px] w-[22px] rounded-full bg-surface" />
        </View>
      </RowContent>
    </Touchable>
  );
}

import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useSetting, useUpdateSettings } from '@/src/lib/hooks/use-settings';
import { usePalette } from '@/src/lib/theme/theme-context';
import { Touchable } from '../touchable';
import { RowContent, type RowContentProps } from './row-content';

interface SwitchRowProps extends RowContentProps {
  setting: 'autoSpeak' | 'saveHistory';
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ setting, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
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
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={isOn}
            trackColor={{ false: palette.border, true: palette.accent }}
            thumbColor={isOn ? palette['accent-soft'] : palette.muted}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

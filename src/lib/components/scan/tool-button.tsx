import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../app-text';
import { Icon, type IconName } from '../icon';
import { Touchable } from '../touchable';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  /** With a value, the button is a switch. */
  isChecked?: boolean;
  onPress(): void;
}

/** A round button with its label under it, for the bottom bar of the camera. */
export function ToolButton({ icon, label, isChecked, onPress }: ToolButtonProps): ReactElement {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      accessibilityLabel={label}
      onPress={onPress}
      className="flex-1 items-center gap-1 rounded-xl py-1"
    >
      <View
        className={`h-12 w-12 items-center justify-center rounded-full ${isChecked ? 'bg-accent' : 'bg-border'}`}
      >
        <Icon name={icon} color={isChecked ? 'on-accent' : 'text'} />
      </View>
      <AppText variant="caption" className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends Omit<TextFieldProps, 'accessibilityLabel'> {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

/** The pill at the bottom of a list, within reach of the thumb. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mx-3 my-2 min-h-12 flex-row items-center gap-2.5 rounded-full bg-surface pl-4">
      <Icon name="magnify" />
      <TextField
        accessibilityLabel={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={{ flex: 1, minHeight: 48 }}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

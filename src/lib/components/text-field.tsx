import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import type { ColorName } from '@/src/lib/theme/palette';
import { usePalette } from '@/src/lib/theme/theme-context';
import { createTextStyle, type FontWeight } from '@/src/lib/theme/typography';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  accessibilityLabel: string;
  fontSize?: number;
  weight?: FontWeight;
  placeholderColor?: ColorName;
}

/** A borderless input in the app's font and colours. Its container draws the surface. */
export function TextField({
  fontSize = 16,
  weight,
  placeholderColor = 'muted',
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const { lineHeight, ...fontStyle } = createTextStyle(fontSize, weight);
  // iOS misplaces the text of a single-line input that has a line height.
  const lineStyle = inputProps.multiline ? { lineHeight } : { minHeight: lineHeight };
  return (
    <TextInput
      placeholderTextColor={palette[placeholderColor]}
      cursorColor={palette.accent}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      {...inputProps}
      style={[fontStyle, lineStyle, { color: palette.text, padding: 0, minWidth: 0 }, style]}
    />
  );
}

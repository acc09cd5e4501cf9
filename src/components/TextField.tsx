import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MAX_FONT_SCALE } from './AppText';
import { useStyles } from './TextField.styles';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, isInvalid, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[
        styles.box,
        styles.text,
        inputProps.multiline && styles.multiline,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
}

export function SearchField({ label, ...fieldProps }: TextFieldProps) {
  return (
    <TextField
      label={label}
      placeholder={label}
      inputMode="search"
      clearButtonMode="while-editing"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

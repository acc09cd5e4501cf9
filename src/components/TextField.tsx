import { useContext, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MaxFontScaleContext } from './AppText';
import { InputFocusContext } from './FormScrollView';
import { useStyles } from './TextField.styles';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, isInvalid, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const setFocusedInput = useContext(InputFocusContext);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={maxFontScale}
      {...inputProps}
      onFocus={event => {
        setFocusedInput?.(event.currentTarget);
        inputProps.onFocus?.(event);
      }}
      onBlur={event => {
        setFocusedInput?.(null);
        inputProps.onBlur?.(event);
      }}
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

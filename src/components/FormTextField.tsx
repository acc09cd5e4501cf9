import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { FormField } from './FormField';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
  accessory?: ReactNode;
}

/** A field card with a text input that is bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  accessory,
  ...inputProps
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FormField label={label} hint={hint} accessory={accessory} error={fieldState.error?.message}>
      <TextField
        ref={field.ref}
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </FormField>
  );
}

import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

type Props<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Translates an issue code that has no entry in the `validation` resources. */
  translateError?: (code: string) => string | undefined;
};

/** A TextField bound to one react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  translateError,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const code = fieldState.error?.message;
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={code && (translateError?.(code) ?? code)}
      {...fieldProps}
    />
  );
}

import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { useDescribeFieldError } from '../hooks/useDescribeError';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` of a form that a schema from the contracts validates. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  const describeFieldError = useDescribeFieldError();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={describeFieldError(fieldState.error)}
      {...fieldProps}
    />
  );
}

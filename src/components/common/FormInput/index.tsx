import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import LabeledInput, { type LabeledInputProps } from '../LabeledInput';

const COUNTER_THRESHOLD_FRACTION = 0.8;

interface FormInputProps<Values extends FieldValues> extends LabeledInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Longer text is kept and fails validation, so pasted text is never cut silently. */
  lengthLimit: number;
}

export default function FormInput<Values extends FieldValues>({
  control,
  name,
  lengthLimit,
  ...inputProps
}: FormInputProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { length } = field.value.trim();
  return (
    <LabeledInput
      {...inputProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      hint={
        length >= lengthLimit * COUNTER_THRESHOLD_FRACTION
          ? `${length} / ${lengthLimit}`
          : undefined
      }
      errorMessage={fieldState.error?.message}
    />
  );
}

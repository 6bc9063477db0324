import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { within } from '../lib/units/range';
import { QuantityInput, type QuantityInputProps } from './QuantityInput';

interface Props<Form extends FieldValues> extends Omit<QuantityInputProps, 'value' | 'onChange'> {
  control: Control<Form>;
  name: FieldPath<Form>;
  optional?: boolean;
  /** A rule beyond the range: what is wrong with this value, if anything. */
  objection?: (value: number, form: Form) => string | undefined;
  /** Called when the user types, not when the form sets the value. */
  onTyped?: (value: number | null) => void;
}

/** A quantity in a react-hook-form form. A field that is not on show is not checked. */
export function QuantityField<Form extends FieldValues>(props: Props<Form>) {
  const { control, name, optional, objection, onTyped, ...input } = props;
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate(value: number | null, form) {
        if (value === null) return optional === true;
        return within(input.range).safeParse(value).success && (objection?.(value, form) ?? true);
      },
    },
  });
  const { ref, value, onChange, onBlur } = field;
  return (
    <QuantityInput
      {...input}
      ref={ref}
      value={value}
      onChange={(next) => {
        onChange(next);
        onTyped?.(next);
      }}
      onBlur={onBlur}
      insists={fieldState.invalid}
      error={fieldState.error?.message || undefined}
    />
  );
}

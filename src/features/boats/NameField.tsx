import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { t } from '../../i18n';
import { LONGEST_NAME, nameSchema } from '../../lib/boat/boat';
import { Input, type InputProps } from '../../ui/Input';

interface Props<Form extends FieldValues> extends InputProps {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
}

export function NameField<Form extends FieldValues>({ control, name, ...input }: Props<Form>) {
  const validate = (text: string) =>
    nameSchema.safeParse(text).success || t('boats.badName', { most: LONGEST_NAME });
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Input
      {...input}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

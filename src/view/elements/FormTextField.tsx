import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../design-system';

type FormTextFieldProps<Values extends FieldValues> = Omit<
  TextFieldProps,
  'defaultValue'
> &
  Pick<
    UseControllerProps<Values, FieldPath<Values>>,
    'control' | 'name' | 'rules'
  >;

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

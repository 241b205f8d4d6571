import { useController } from 'react-hook-form';
import Field from './Field';

/** A `Field` bound to a form from `useSchemaForm`. On one line, the return key submits. */
export default function FormField({ form, name, as: Control = Field, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Control
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={props.multiline ? undefined : form.submit}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

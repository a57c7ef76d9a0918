import {useController} from 'react-hook-form';
import TextField from './TextField';

/** A text field bound to a react-hook-form `control`. */
const FormField = ({control, name, ...props}) => {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      testID={`field-${name}`}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
};

export default FormField;

import {useController} from 'react-hook-form';
import {LEVELS} from '../../domain/words';
import Choices from '../ui/Choices';
import FormField from '../ui/FormField';

const LEVEL_OPTIONS = [null, ...LEVELS].map(level => ({
  value: level,
  label: level ?? 'None',
}));

/** A list's name and level, for a form that validates with `listSchema`. */
const ListFields = ({control, ...nameProps}) => {
  const {field} = useController({control, name: 'level'});
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="List name"
        {...nameProps}
      />
      <Choices
        label="Level"
        options={LEVEL_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
};

export default ListFields;

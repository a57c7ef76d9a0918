import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {listSchema} from '../../domain/validation';

/** Where the words will go: the list `listId`, or else the new one in `form`. It outlasts a change of file. */
const useTarget = () => {
  const [listId, setListId] = useState(null);
  const form = useForm({
    resolver: zodResolver(listSchema),
    defaultValues: {name: '', level: null},
  });
  const suggested = useRef('');

  const nameAfter = fileName => {
    if (['', suggested.current].includes(form.getValues('name'))) {
      suggested.current = [...fileName.replace(/\.\w+$/, '')]
        .slice(0, 60)
        .join('');
      form.setValue('name', suggested.current);
      form.clearErrors('name');
    }
  };

  return {listId, setListId, form, nameAfter};
};

export default useTarget;

import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import Button from '../../components/ui/Button';
import FormField from '../../components/ui/FormField';
import Panel from '../../components/ui/Panel';
import Screen from '../../components/ui/Screen';
import useSingleFlight from '../../components/hooks/useSingleFlight';
import {addWords, loadList, loadTermKeys, updateWord} from '../../db/lists';
import {loadWord} from '../../db/progress';
import {wordSchema} from '../../domain/validation';
import {tryToSave, showToast} from '../../store/toastStore';
import Loaded from './Loaded';
import SuggestButton from './SuggestButton';
import useDiscardGuard from './useDiscardGuard';

const WordForm = ({listId, word, term = ''}) => {
  const form = useForm({
    resolver: async (...input) =>
      zodResolver(wordSchema(await loadTermKeys(listId, word?.id)))(...input),
    defaultValues: {
      term: word?.storedTerm ?? term,
      translation: word?.translation ?? '',
    },
  });
  const {isDirty, submitCount} = form.formState;
  const [dialog, leaveSaved] = useDiscardGuard(isDirty);

  const save = async values => {
    if (word) {
      await updateWord(word.id, values, Date.now());
      leaveSaved();
    } else {
      await addWords(listId, [values], 'user', Date.now());
      showToast(`Added “${values.term}”`);
      form.setFocus('term');
      form.reset({term: '', translation: ''});
    }
  };
  const [handleSave] = useSingleFlight(() =>
    tryToSave(form.handleSubmit(save)()),
  );

  const field = {
    control: form.control,
    autoCapitalize: 'none',
    submitBehavior: 'submit',
    blurOnSubmit: false,
  };
  return (
    <Screen
      title={word ? 'Edit word' : 'Add word'}
      footer={
        <Button
          label={word ? 'Save' : 'Add word'}
          testID="save-word"
          // A second tap would only complain that the cleared form is empty.
          waiting={!word && submitCount > 0 && !isDirty}
          onPress={handleSave}
        />
      }>
      <Panel>
        <FormField
          {...field}
          name="term"
          label="Italian word"
          autoFocus
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('translation')}
        />
        <FormField
          {...field}
          name="translation"
          label="Translation"
          returnKeyType="done"
          onSubmitEditing={handleSave}
        />
        <SuggestButton form={form} />
      </Panel>
      {dialog}
    </Screen>
  );
};

/** Adds words to the list of `listId` one after another, starting with any `term`, or edits the word of `wordId`. */
const WordFormScreen = ({route: {params}}) =>
  params.wordId ? (
    <Loaded title="Edit word" load={loadWord} id={params.wordId}>
      {word => <WordForm listId={word.listId} word={word} />}
    </Loaded>
  ) : (
    <Loaded title="Add word" load={loadList} id={params.listId}>
      {list => <WordForm listId={list.id} term={params.term} />}
    </Loaded>
  );

export default WordFormScreen;

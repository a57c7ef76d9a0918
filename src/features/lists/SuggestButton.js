import {useNetworkState} from 'expo-network';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import Button from '../../components/ui/Button';
import FeedbackLine from '../../components/ui/FeedbackLine';
import useSingleFlight from '../../components/hooks/useSingleFlight';
import {cleanText} from '../../domain/text';
import {translationSuggester} from '../../services/translation';
import {useSettingsStore} from '../../store/settingsStore';

const useObstacle = () => {
  if (useNetworkState().isConnected === false) {
    return 'Offline';
  }
  return translationSuggester.isAvailable
    ? null
    : 'This copy of the app has no suggestion server';
};

/** Looks up one term. The answer fills an empty field, and is only offered beside a filled one. */
const Lookup = ({form, term, obstacle}) => {
  const language = useSettingsStore(state => state.translationLang);
  const translation = useWatch({control: form.control, name: 'translation'});
  // Undefined until the answer comes, and null if there is none.
  const [suggestion, setSuggestion] = useState();

  const fillIn = text =>
    form.setValue('translation', text, {
      shouldDirty: true,
      shouldValidate: true,
    });
  const [handleSuggest, asking] = useSingleFlight(async () => {
    setSuggestion(undefined);
    const answer = await translationSuggester.suggest({term, to: language});
    setSuggestion(answer);
    const typed = name => cleanText(form.getValues(name));
    if (answer && typed('term') === term && !typed('translation')) {
      fillIn(answer);
    }
  });

  const note = obstacle ?? (suggestion === null && 'No suggestion');
  return (
    <>
      <Button
        kind="outline"
        small
        icon="sparkles"
        label={asking ? 'Looking it up…' : 'Suggest translation'}
        testID="suggest"
        disabled={obstacle || !term}
        onPress={handleSuggest}
      />
      {note && <FeedbackLine text={note} tone="muted" center />}
      {suggestion && suggestion !== cleanText(translation) && (
        <Button
          kind="quiet"
          label={`Use “${suggestion}”`}
          testID="use-suggestion"
          onPress={() => fillIn(suggestion)}
        />
      )}
    </>
  );
};

const SuggestButton = ({form}) => {
  const term = cleanText(useWatch({control: form.control, name: 'term'}));
  // The key gives each term a fresh start, whatever became of the last one's request.
  return <Lookup key={term} form={form} term={term} obstacle={useObstacle()} />;
};

export default SuggestButton;

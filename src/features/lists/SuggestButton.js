import {useNetworkState} from 'expo-network';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import Button from '../../components/ui/Button';
import FeedbackLine from '../../components/ui/FeedbackLine';
import useSingleFlight from '../../components/hooks/useSingleFlight';
import {cleanText} from '../../domain/text';
import {translationSuggester} from '../../services/translation';
import {useSettingsStore} from '../../store/settingsStore';

const SuggestButton = ({form}) => {
  const offline = useNetworkState().isConnected === false;
  const language = useSettingsStore(state => state.translationLang);
  const term = cleanText(useWatch({control: form.control, name: 'term'}));
  const [unknownTerm, setUnknownTerm] = useState(null);

  const [handleSuggest, asking] = useSingleFlight(async () => {
    const typed = () => JSON.stringify(form.getValues());
    const typedBefore = typed();
    setUnknownTerm(null);
    const suggestion = await translationSuggester.suggest({term, to: language});
    if (suggestion === null) {
      setUnknownTerm(term);
    } else if (typed() === typedBefore) {
      form.setValue('translation', suggestion, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  });

  const note = offline ? 'Offline' : unknownTerm === term && 'No suggestion';
  return (
    <>
      <Button
        kind="outline"
        small
        icon="sparkles"
        label={asking ? 'Looking it up…' : 'Suggest translation'}
        testID="suggest"
        disabled={offline || !term}
        onPress={handleSuggest}
      />
      {note && <FeedbackLine text={note} tone="muted" center />}
    </>
  );
};

export default SuggestButton;

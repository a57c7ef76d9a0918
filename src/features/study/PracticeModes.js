import Choices from '../../components/ui/Choices';
import {useSessionStore} from '../../store/sessionStore';

const MODES = [
  {value: 'forward', label: 'IT to EN', spokenLabel: 'Italian to English'},
  {value: 'reverse', label: 'EN to IT', spokenLabel: 'English to Italian'},
  {value: 'forms', label: 'Verb forms'},
].map(mode => ({...mode, testID: `mode-${mode.value}`}));

const PracticeModes = ({hasVerbs}) => {
  const mode = useSessionStore(state => state.mode);
  const setMode = useSessionStore(state => state.setMode);
  return (
    <Choices
      label="What to ask"
      hideLabel
      options={MODES.filter(({value}) => hasVerbs || value !== 'forms')}
      value={mode}
      onChange={setMode}
    />
  );
};

export default PracticeModes;

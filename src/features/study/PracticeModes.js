import Choices from '../../components/ui/Choices';
import {useSession} from '../../store/sessionStore';
import {useSettingsStore} from '../../store/settingsStore';

const MODES = {
  forward: {label: 'IT to EN', spokenLabel: 'Italian to English'},
  reverse: {label: 'EN to IT', spokenLabel: 'English to Italian'},
  forms: {label: 'Verb forms'},
};

/** The directions in which the current card can be asked, where there is a choice. */
const PracticeModes = () => {
  const directions = useSession(state => state.card?.directions);
  const direction = useSession(state => state.card?.direction);
  const change = useSettingsStore(state => state.change);
  return (
    directions?.length > 1 && (
      <Choices
        label="What to ask"
        hideLabel
        options={directions.map(value => ({
          ...MODES[value],
          value,
          testID: `mode-${value}`,
        }))}
        value={direction}
        onChange={value => change('practiceDirection', value)}
      />
    )
  );
};

export default PracticeModes;

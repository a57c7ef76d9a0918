import Choices from '../../components/Choices';
import {useSetting} from '../../store/settingsStore';

const SettingChoices = ({field, label, labels}) => {
  const [chosen, setChosen] = useSetting(field);
  const options = Object.keys(labels).map(value => ({
    value,
    label: labels[value],
    testID: `${field}-${value}`,
  }));
  return (
    <Choices
      label={label}
      options={options}
      value={chosen}
      onChange={setChosen}
    />
  );
};

export default SettingChoices;

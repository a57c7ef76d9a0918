import Choices from '../../components/ui/Choices';
import {useSetting} from '../../store/settingsStore';

const SettingChoices = ({field, labels, ...props}) => {
  const [chosen, setChosen] = useSetting(field);
  const options = Object.keys(labels).map(value => ({
    value,
    label: labels[value],
    testID: `${field}-${value}`,
  }));
  return (
    <Choices {...props} options={options} value={chosen} onChange={setChosen} />
  );
};

export default SettingChoices;

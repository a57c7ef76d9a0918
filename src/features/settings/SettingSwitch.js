import Switch from '../../components/ui/Switch';
import {useSetting} from '../../store/settingsStore';

const SettingSwitch = ({field, ...props}) => {
  const [isOn, setIsOn] = useSetting(field);
  return <Switch {...props} testID={field} isOn={isOn} onChange={setIsOn} />;
};

export default SettingSwitch;

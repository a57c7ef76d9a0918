import {TENSES} from '../../domain/grammar/tenses';
import Choices from '../ui/Choices';

/** Pills for the `tenses`, which are all nine unless given. */
const TenseChoices = ({tenses = TENSES, idPrefix, ...props}) => (
  <Choices
    options={tenses.map(({name, title}) => ({
      value: name,
      label: title,
      testID: `${idPrefix}-${name}`,
    }))}
    {...props}
  />
);

export default TenseChoices;

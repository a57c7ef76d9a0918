import Choices from '../../components/ui/Choices';
import Panel from '../../components/ui/Panel';

const ColumnChoice = ({layout, onChange}) => {
  // Choosing the column that the other side has swaps the two.
  const choiceOf = (side, other) => ({
    options: layout.columns.map(({index, label}) => ({
      value: index,
      label,
      testID: `${side}-${index}`,
    })),
    value: layout[side],
    onChange: column =>
      onChange({
        ...layout,
        [side]: column,
        [other]: layout[other] === column ? layout[side] : layout[other],
      }),
  });
  return (
    <Panel>
      <Choices
        label="Italian word from"
        {...choiceOf('termColumn', 'translationColumn')}
      />
      <Choices
        label="Translation from"
        {...choiceOf('translationColumn', 'termColumn')}
      />
    </Panel>
  );
};

export default ColumnChoice;

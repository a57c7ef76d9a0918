import Choices from '../../components/ui/Choices';
import Panel from '../../components/ui/Panel';
import Switch from '../../components/ui/Switch';
import {ImportError, layoutOf, withHeader} from '../../domain/import';
import {showToast} from '../../store/toastStore';

/** How the file is read. `reading` is what `readTable` gave, with the learner's changes. */
const ReadingChoices = ({reading, onChange}) => {
  const {table, layout, vocabulary} = reading;
  const setLayout = next => onChange({...reading, layout: next});

  const handleSeparator = separator => {
    try {
      const split = table.splitBy(separator);
      onChange({...reading, table: split, layout: layoutOf(split, vocabulary)});
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      showToast(`${error.message} with that separator.`);
    }
  };

  // Choosing the column that the other side has swaps the two.
  const choiceOf = (side, other) => ({
    options: layout.columns.map(({index, label}) => ({
      value: index,
      label,
      testID: `${side}-${index}`,
    })),
    value: layout[side],
    onChange: column =>
      setLayout({
        ...layout,
        [side]: column,
        [other]: layout[other] === column ? layout[side] : layout[other],
      }),
  });

  return (
    <Panel>
      <Switch
        label="First row is a header"
        testID="import-header"
        isOn={Boolean(layout.header)}
        onChange={isOn => setLayout(withHeader(table, layout, isOn))}
      />
      <Choices
        label="Italian word from"
        {...choiceOf('termColumn', 'translationColumn')}
      />
      <Choices
        label="Translation from"
        {...choiceOf('translationColumn', 'termColumn')}
      />
      {table.separator && (
        <Choices
          label="Separator"
          options={table.separators}
          value={table.separator}
          onChange={handleSeparator}
        />
      )}
    </Panel>
  );
};

export default ReadingChoices;

import {zodResolver} from '@hookform/resolvers/zod';

import {useCallback, useMemo, useState} from 'react';
import {useForm} from 'react-hook-form';
import Button from '../../components/ui/Button';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import useLeave from '../../components/hooks/useLeave';
import useSingleFlight from '../../components/hooks/useSingleFlight';
import {addWords, createList, loadTermKeys} from '../../db/lists';
import {checkRows, layoutOf} from '../../domain/import';
import {countOf} from '../../domain/text';
import {listSchema} from '../../domain/validation';
import {tryToSave, showToast} from '../../store/toastStore';
import {useLiveQuery} from '../../store/useLiveQuery';
import ColumnChoice from './ColumnChoice';
import FileSummary from './FileSummary';
import PreviewRows from './PreviewRows';
import TargetChoice from './TargetChoice';
import BusyLine from '../../components/ui/BusyLine';

const ImportPreview = ({fileName, table, onPickAnother}) => {
  const leave = useLeave();
  const [layout, setLayout] = useState(() => layoutOf(table));
  const [chosenId, setChosenId] = useState(null);
  const target = useLiveQuery(
    useCallback(
      async () => ({id: chosenId, keys: await loadTermKeys(chosenId)}),
      [chosenId],
    ),
  );
  const checked = useMemo(
    () => target.data && checkRows(table, layout, target.data.keys),
    [table, layout, target.data],
  );
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(listSchema),
    defaultValues: {
      name: [...fileName.replace(/\.\w+$/, '')].slice(0, 60).join(''),
      level: null,
    },
  });

  const save = async newList => {
    const words = checked.valid;
    let listId = chosenId;
    if (listId) {
      await addWords(listId, words, 'import', Date.now());
    } else {
      listId = await createList(
        {...newList, origin: 'import', words},
        Date.now(),
      );
    }
    showToast(`Imported ${countOf(words.length, 'word')}`);
    leave('ListEditor', {listId});
  };
  const [handleImport, saving] = useSingleFlight(() =>
    tryToSave(chosenId ? save() : handleSubmit(save)()),
  );

  if (!checked) {
    return (
      <Screen title="Import file">
        <QueryFallback {...target} />
      </Screen>
    );
  }
  const words = countOf(checked.valid.length, 'word');
  return (
    <Screen
      title="Import file"
      fixed
      footer={
        saving ? (
          <BusyLine label={`Saving ${words}…`} />
        ) : (
          <Button
            label={`Import ${words}`}
            testID="import-confirm"
            disabled={checked.valid.length === 0}
            waiting={target.data.id !== chosenId}
            onPress={handleImport}
          />
        )
      }>
      <PreviewRows rows={checked.rows}>
        <FileSummary
          fileName={fileName}
          checked={checked}
          onPickAnother={onPickAnother}
        />
        <TargetChoice
          listId={chosenId}
          onChange={setChosenId}
          control={control}
        />
        <ColumnChoice layout={layout} onChange={setLayout} />
      </PreviewRows>
    </Screen>
  );
};

export default ImportPreview;

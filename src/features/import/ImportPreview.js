import {useCallback, useMemo} from 'react';
import BusyLine from '../../components/ui/BusyLine';
import Button from '../../components/ui/Button';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import useLeave from '../../components/hooks/useLeave';
import useSingleFlight from '../../components/hooks/useSingleFlight';
import {addWords, createList, loadTermKeys} from '../../db/lists';
import {checkRows} from '../../domain/import';
import {countOf} from '../../domain/text';
import {tryToSave, showToast} from '../../store/toastStore';
import {useLiveQuery} from '../../store/useLiveQuery';
import FileSummary from './FileSummary';
import PreviewRows from './PreviewRows';
import ReadingChoices from './ReadingChoices';
import TargetChoice from './TargetChoice';

const ImportPreview = ({
  fileName,
  reading,
  target,
  onReread,
  onPickAnother,
}) => {
  const leave = useLeave();
  const {table, layout} = reading;
  const chosenId = target.listId;
  const taken = useLiveQuery(
    useCallback(
      async () => ({id: chosenId, keys: await loadTermKeys(chosenId)}),
      [chosenId],
    ),
  );
  const checked = useMemo(
    () => taken.data && checkRows(table, layout, taken.data.keys),
    [table, layout, taken.data],
  );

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
    tryToSave(chosenId ? save() : target.form.handleSubmit(save)()),
  );

  if (!checked) {
    return (
      <Screen title="Import file">
        <QueryFallback {...taken} />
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
            waiting={taken.data.id !== chosenId}
            onPress={handleImport}
          />
        )
      }>
      <PreviewRows
        rows={checked.rows}
        summary={
          <FileSummary
            fileName={fileName}
            checked={checked}
            sheetCount={table.sheetCount}
            onPickAnother={onPickAnother}
          />
        }>
        <ReadingChoices reading={reading} onChange={onReread} />
        <TargetChoice
          listId={chosenId}
          onChange={target.setListId}
          control={target.form.control}
        />
      </PreviewRows>
    </Screen>
  );
};

export default ImportPreview;

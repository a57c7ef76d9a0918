import {useState} from 'react';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Dialog from '../ui/Dialog';

/** Returns [dialog, ask]. Draw `dialog`, and call `ask({title, message, action, onConfirm})`. */
const useConfirm = () => {
  const [question, ask] = useState(null);
  const handleConfirm = () => {
    ask(null);
    question.onConfirm();
  };
  const dialog = question && (
    <Dialog title={question.title} onCancel={() => ask(null)}>
      <AppText>{question.message}</AppText>
      <Button
        kind="destructive"
        label={question.action}
        testID="dialog-confirm"
        onPress={handleConfirm}
      />
    </Dialog>
  );
  return [dialog, ask];
};

export default useConfirm;

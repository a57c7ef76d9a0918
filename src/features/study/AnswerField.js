import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Row from '../../components/ui/Row';
import TextField from '../../components/ui/TextField';
import {useSession} from '../../store/sessionStore';
import AccentKeys from './AccentKeys';

const LONGEST = 200;

/**
 * Where an answer is typed. On the back of a card it is out of sight but keeps the focus,
 * so that the keyboard stays up and Enter takes the verdict's rating.
 */
const AnswerField = ({aside}) => {
  const typed = useSession(state => state.typed);
  const flipped = useSession(state => state.flipped);
  const isTypist = useSession(state => state.isTypist);
  const type = useSession(state => state.type);
  const submit = useSession(state => state.submit);
  const input = useRef();
  // Counted from the end of the text, where typing does not move it.
  const lettersAfterCaret = useRef(0);
  const [selection, setSelection] = useState();

  useEffect(() => {
    if (!flipped) {
      lettersAfterCaret.current = 0;
      isTypist && input.current.focus();
    }
  }, [flipped, isTypist]);

  const handleSelection = ({nativeEvent}) => {
    const {length} = nativeEvent.target?.value ?? typed;
    lettersAfterCaret.current = Math.max(0, length - nativeEvent.selection.end);
    setSelection(undefined);
  };
  const handleKey = letter => {
    const at = Math.max(0, typed.length - lettersAfterCaret.current);
    type(typed.slice(0, at) + letter + typed.slice(at));
    if (at < typed.length) {
      setSelection({start: at + 1, end: at + 1});
    }
    input.current.focus();
  };

  return (
    <View style={flipped ? styles.away : styles.field}>
      <Row gap={6}>
        <View style={styles.input}>
          <TextField
            ref={input}
            label="Your answer in Italian"
            hideLabel
            placeholder="Type it, if you like"
            testID="answer-input"
            lang="it"
            value={typed}
            selection={selection}
            maxLength={LONGEST}
            tabIndex={flipped ? -1 : 0}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            disableFullscreenUI
            enterKeyHint="go"
            submitBehavior="submit"
            blurOnSubmit={false}
            onChangeText={type}
            onSelectionChange={handleSelection}
            onSubmitEditing={submit}
          />
        </View>
        {!flipped && aside}
      </Row>
      {!flipped && <AccentKeys onKey={handleKey} />}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 6},
  away: {
    position: 'absolute',
    width: '100%',
    opacity: 0,
    pointerEvents: 'none',
  },
  input: {flex: 1},
});

export default AnswerField;

import {StyleSheet} from 'react-native';
import AppText from '../ui/AppText';

/** An English note, with its Italian written between asterisks. */
const Note = ({text, variant = 'caption', style = styles.note}) => (
  <AppText variant={variant} tone="muted" style={style}>
    {text.split('*').map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        <AppText key={index} variant={variant} lang="it" bold>
          {part}
        </AppText>
      ),
    )}
  </AppText>
);

const styles = StyleSheet.create({note: {paddingHorizontal: 12}});

export default Note;

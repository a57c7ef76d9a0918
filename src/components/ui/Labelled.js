import {StyleSheet, View} from 'react-native';
import AppText from './AppText';

/** A title over a line of detail and a note, taking up the room that is left. */
const Labelled = ({title, detail, note, variant = 'subhead', lang}) => (
  <View style={styles.text}>
    <AppText variant={variant} lang={lang} bold>
      {title}
    </AppText>
    {detail ? (
      <AppText variant="caption" tone="muted">
        {detail}
      </AppText>
    ) : null}
    {note ? (
      <AppText variant="caption" bold>
        {note}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({text: {flexGrow: 1, flexShrink: 1}});

export default Labelled;

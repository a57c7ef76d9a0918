import {StyleSheet} from 'react-native';
import AppText from '../../components/ui/AppText';
import Row from '../../components/ui/Row';
import Tappable from '../../components/ui/Tappable';
import {RADIUS, themed} from '../../theme';

const AccentKeys = ({onKey}) => {
  const styles = useStyles();
  return (
    <Row gap={4}>
      {[...'àèéìòù'].map(letter => (
        <Tappable
          key={letter}
          rapid
          testID={`key-${letter}`}
          style={styles.key}
          onPress={() => onKey(letter)}>
          <AppText variant="title" lang="it" maxFontSizeMultiplier={1.5}>
            {letter}
          </AppText>
        </Tappable>
      ))}
    </Row>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.row,
      backgroundColor: colors.card,
    },
  }),
);

export default AccentKeys;

import {StyleSheet, Text} from 'react-native';
import {themed} from '../../theme';

const NONE = [];

/**
 * The letters of `text`, to go inside an AppText. Those at the indexes in `stress` are underlined,
 * and those in `marks` highlighted. The text itself stays plain for screen readers.
 */
const Letters = ({text, stress = NONE, marks = NONE}) => {
  const styles = useStyles();
  const special = [...new Set([...stress, ...marks])].sort((a, b) => a - b);
  let end = 0;
  const parts = special.flatMap(index => {
    const before = text.slice(end, index);
    end = index + 1;
    return [
      before,
      <Text
        key={index}
        testID={marks.includes(index) ? 'differing' : 'stressed'}
        style={[
          stress.includes(index) && styles.stressed,
          marks.includes(index) && styles.marked,
        ]}>
        {text[index]}
      </Text>,
    ];
  });
  return parts.length > 0 ? [...parts, text.slice(end)] : text;
};

const useStyles = themed(colors =>
  StyleSheet.create({
    stressed: {textDecorationLine: 'underline'},
    marked: {color: colors.card, backgroundColor: colors.text},
  }),
);

export default Letters;

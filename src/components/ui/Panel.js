import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, themed} from '../../theme';
import AppText from './AppText';
import Tappable from './Tappable';

/** A white rounded panel, which is a button when given `onPress`. */
const Panel = ({title, row, style, children, ...props}) => {
  const styles = useStyles();
  const Surface = props.onPress ? Tappable : View;
  return (
    <Surface style={[styles.panel, row && styles.row, style]} {...props}>
      {title && (
        <AppText variant="subhead" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </Surface>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    panel: {
      gap: 12,
      padding: SIZE.gutter,
      borderRadius: RADIUS.tile,
      backgroundColor: colors.card,
    },
    row: {flexDirection: 'row', alignItems: 'center'},
  }),
);

export default Panel;

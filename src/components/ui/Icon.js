import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import {StyleSheet, Text} from 'react-native';
import {FONTS} from '../../theme';
import {useTones} from './AppText';

/**
 * A decoration: the control around it carries the label. The library's own component would
 * look its font up again for each icon.
 */
const Icon = ({name, size = 24, tone = 'text'}) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    style={[styles.icon, useTones()[tone], {fontSize: size}]}>
    {String.fromCodePoint(GLYPHS[name])}
  </Text>
);

const styles = StyleSheet.create({
  icon: {fontFamily: FONTS.icons, userSelect: 'none'},
});

export default Icon;

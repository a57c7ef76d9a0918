import {StyleSheet, Text} from 'react-native';
import {FONTS, themed} from '../../theme';

/** All text. `lang="it"` marks Italian for screen readers. */
const AppText = ({
  variant = 'body',
  tone = 'text',
  bold,
  center,
  lang,
  style,
  ...props
}) => {
  const tones = useTones();
  return (
    <Text
      lang={lang}
      accessibilityLanguage={lang}
      style={[
        styles[variant],
        tones[tone],
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  figure: {fontFamily: FONTS.bold, fontSize: 30},
  title: {fontFamily: FONTS.bold, fontSize: 20},
  subhead: {fontFamily: FONTS.bold, fontSize: 18},
  body: {fontFamily: FONTS.medium, fontSize: 16},
  caption: {fontFamily: FONTS.medium, fontSize: 14},
  bold: {fontFamily: FONTS.bold},
  center: {textAlign: 'center'},
});

const useTones = themed(colors =>
  StyleSheet.create({
    text: {color: colors.text},
    muted: {color: colors.muted},
    link: {color: colors.link},
    danger: {color: colors.danger},
    onFill: {color: colors.onFill},
    card: {color: colors.card},
  }),
);

export default AppText;

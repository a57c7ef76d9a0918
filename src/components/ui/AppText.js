import {createContext, useContext} from 'react';
import {Platform, StyleSheet, Text} from 'react-native';
import {FONTS, TYPE, TYPE_ON_TABLETS, themed} from '../../theme';

/** True inside a card on a tablet, where the type grows with the card. */
export const LargeType = createContext(false);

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
  const variants = useContext(LargeType) ? largeVariants : usualVariants;
  return (
    <Text
      lang={lang}
      accessibilityLanguage={lang}
      style={[
        variants[variant],
        tones[tone],
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
};

// A browser keeps text as wide as its longest word, which then pushes its neighbours away.
// Phones break such a word by themselves.
const BREAKABLE = Platform.select({web: {wordWrap: 'anywhere'}});

const variantsAt = scale =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(TYPE).map(([variant, {fontFamily, fontSize}]) => [
        variant,
        {fontFamily, fontSize: Math.round(fontSize * scale), ...BREAKABLE},
      ]),
    ),
  );

const usualVariants = variantsAt(1);
const largeVariants = variantsAt(TYPE_ON_TABLETS);

const styles = StyleSheet.create({
  bold: {fontFamily: FONTS.bold},
  center: {textAlign: 'center'},
});

export const useTones = themed(colors =>
  StyleSheet.create({
    text: {color: colors.text},
    muted: {color: colors.muted},
    link: {color: colors.link},
    danger: {color: colors.danger},
    onFill: {color: colors.onFill},
    card: {color: colors.card},
    outline: {color: colors.outline},
    star: {color: colors.star},
  }),
);

export default AppText;

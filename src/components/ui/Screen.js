import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZE, themed} from '../../theme';
import Header from './Header';

/**
 * A page clear of notches, bars and the keyboard. Its children scroll unless `fixed`,
 * and `footer` stays within a thumb's reach. With `textOnly`, a keyboard can reach the scrolling.
 */
const Screen = ({
  title,
  tab,
  actions,
  wide,
  fixed,
  textOnly,
  footer,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tab ? 0 : insets.bottom,
  };
  const column = [styles.column, (tab || wide) && styles.wide];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View role="main" style={[styles.fill, safeArea]}>
        {title !== undefined && (
          <View style={column}>
            <Header title={title} tab={tab}>
              {actions}
            </Header>
          </View>
        )}
        {fixed ? (
          <View style={[column, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={textOnly ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={[column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    page: {flex: 1, backgroundColor: colors.page},
    fill: {flex: 1},
    column: {
      width: '100%',
      maxWidth: SIZE.card + 2 * SIZE.gutter,
      alignSelf: 'center',
    },
    wide: {maxWidth: SIZE.page},
    content: {flexGrow: 1, gap: 12, padding: SIZE.gutter, paddingTop: 4},
    footer: {gap: 8, paddingHorizontal: SIZE.gutter, paddingVertical: 12},
  }),
);

export default Screen;

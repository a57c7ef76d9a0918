import {ScrollView, StyleSheet} from 'react-native';
import {themed} from '../../theme';
import Button from './Button';
import EmptyState from './EmptyState';

/** A whole screen for when the app cannot show its own. It has one `action`, or children. */
const FailurePage = ({title, message, action, onAction, children}) => {
  const styles = useStyles();
  return (
    <ScrollView
      role="alert"
      testID="problem"
      style={styles.page}
      contentContainerStyle={styles.content}>
      <EmptyState icon="alert" fill="coral" title={title} message={message}>
        {children ?? <Button label={action} onPress={onAction} />}
      </EmptyState>
    </ScrollView>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    page: {backgroundColor: colors.page},
    content: {flexGrow: 1, paddingVertical: 48},
  }),
);

export default FailurePage;

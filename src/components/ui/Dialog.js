import {useEffect} from 'react';
import {Modal, ScrollView, StyleSheet} from 'react-native';
import {openDialogs} from '../../store/dialogs';
import {SIZE, themed} from '../../theme';
import Button from './Button';
import DoubleTapShield from './DoubleTapShield';
import Panel from './Panel';

const stay = () => {};

/**
 * The one dialog, since Alert does nothing on the web. It is open while it is mounted.
 * Without `onCancel` it cannot be left.
 */
const Dialog = ({title, cancelLabel = 'Cancel', onCancel = stay, children}) => {
  const styles = useStyles();
  useEffect(() => {
    openDialogs.add(onCancel);
    return () => openDialogs.delete(onCancel);
  }, [onCancel]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centre}>
        <Panel title={title} style={styles.dialog}>
          {children}
          {onCancel !== stay && (
            <Button
              kind="quiet"
              label={cancelLabel}
              testID="dialog-cancel"
              onPress={onCancel}
            />
          )}
        </Panel>
      </ScrollView>
      <DoubleTapShield />
    </Modal>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    scrim: {backgroundColor: colors.scrim},
    centre: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SIZE.gutter,
    },
    dialog: {width: '100%', maxWidth: 400, padding: 20},
  }),
);

export default Dialog;

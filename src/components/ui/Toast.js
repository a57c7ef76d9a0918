import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useToastStore} from '../../store/toastStore';
import {RADIUS, SIZE, themed} from '../../theme';
import useAnnouncement from '../hooks/useAnnouncement';
import AppText from './AppText';
import Button from './Button';
import Row from './Row';

const SHOWN_MS = 4000;
const UNDO_MS = 10000;
const ABOVE_BUTTONS = 88;

const Toast = () => {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);
  const hide = useToastStore(state => state.hide);

  const announced = useAnnouncement(toast?.message);
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(hide, toast.onUndo ? UNDO_MS : SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [toast, hide]);

  const handleUndo = () => {
    hide();
    toast.onUndo();
  };

  return (
    toast && (
      <View style={[styles.layer, {bottom: bottom + ABOVE_BUTTONS}]}>
        <Row gap={14} style={styles.toast}>
          <AppText
            testID="toast"
            {...announced}
            tone="card"
            bold
            center
            numberOfLines={4}
            style={styles.message}>
            {toast.message}
          </AppText>
          {toast.onUndo && (
            <Button
              small
              label="Undo"
              testID="toast-undo"
              onPress={handleUndo}
            />
          )}
        </Row>
      </View>
    )
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    layer: {
      position: 'absolute',
      left: SIZE.gutter,
      right: SIZE.gutter,
      flexDirection: 'row',
      justifyContent: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      flexShrink: 1,
      maxWidth: SIZE.card,
      paddingHorizontal: 18,
      paddingVertical: 12,
      borderRadius: RADIUS.button,
      backgroundColor: colors.text,
      pointerEvents: 'box-none',
    },
    message: {flexShrink: 1, pointerEvents: 'none'},
  }),
);

export default Toast;

import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useToastStore} from '../../store/toastStore';
import {RADIUS, SIZE, themed} from '../../theme';
import AppText from './AppText';
import useAnnouncement from '../hooks/useAnnouncement';

const SHOWN_MS = 4000;
const ABOVE_BUTTONS = 88;

const Toast = () => {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);
  const hide = useToastStore(state => state.hide);

  const announced = useAnnouncement(toast?.message);
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(hide, SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [toast, hide]);

  return (
    toast && (
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.layer,
          {paddingBottom: bottom + ABOVE_BUTTONS},
        ]}>
        <View testID="toast" {...announced} style={styles.toast}>
          <AppText tone="card" bold center numberOfLines={4}>
            {toast.message}
          </AppText>
        </View>
      </View>
    )
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    layer: {
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: SIZE.gutter,
      pointerEvents: 'none',
    },
    toast: {
      maxWidth: SIZE.card,
      paddingHorizontal: 18,
      paddingVertical: 12,
      borderRadius: RADIUS.button,
      backgroundColor: colors.text,
    },
  }),
);

export default Toast;

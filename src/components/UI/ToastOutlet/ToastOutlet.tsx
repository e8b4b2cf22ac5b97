import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {
  AccessibilityInfo,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectIsInForeground} from '../../../redux/selectors/app';
import {toastDismissed, type Toast} from '../../../redux/slice/toastSlice';
import {motion} from '../../../theme/motion';
import PillButton from '../PillButton';
import Typography from '../Typography';
import styles from './styles';

interface ToastOutletProps {
  /** The enclosing sheet. Only the outlet of the topmost window shows the toast. */
  sheetId?: string;
  style: StyleProp<ViewStyle>;
}

const MESSAGE_TIMEOUT_MS = 5000;
const BUTTON_TIMEOUT_MS = 10_000;

export default function ToastOutlet({sheetId, style}: ToastOutletProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  // A toast raised in the background waits until the user can read it.
  const toast = useAppSelector(state =>
    selectIsInForeground(state) && state.toast.openSheetIds.at(-1) === sheetId
      ? state.toast.current
      : null,
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      () => dispatch(toastDismissed()),
      toast.button ? BUTTON_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, dispatch]);

  function handlePress(button: NonNullable<Toast['button']>) {
    dispatch(toastDismissed());
    if ('route' in button) {
      navigation.navigate(button.route);
    } else {
      dispatch(button.action);
    }
  }

  if (!toast) {
    return null;
  }
  const {button} = toast;
  return (
    <View style={[styles.outlet, style]}>
      <Animated.View
        key={toast.id}
        entering={motion.slideIn}
        style={[styles.toast, !button && styles.passive]}>
        <Typography variant="label" style={styles.message}>
          {toast.message}
        </Typography>
        {button && (
          <PillButton
            title={button.label}
            size="chip"
            variant="accent"
            onPress={() => handlePress(button)}
          />
        )}
      </Animated.View>
    </View>
  );
}

import {useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useEffect, useId, useRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectIsAlarmRinging} from '../../../redux/selectors/alarms';
import {sheetClosed, sheetOpened} from '../../../redux/slice/toastSlice';
import {gradients, spacing} from '../../../theme';
import GradientFill from '../../UI/GradientFill';
import IconButton from '../../UI/IconButton';
import ToastOutlet from '../../UI/ToastOutlet';
import Typography from '../../UI/Typography';
import styles from './styles';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** `list` leaves scrolling and padding to a virtualized list in `children`. */
  layout?: 'form' | 'list';
  onClose(): void;
  /** Mounted only while the sheet is open, so their state starts fresh. */
  children: ReactNode;
}

export default function Sheet({
  isOpen,
  title,
  layout = 'form',
  onClose,
  children,
}: SheetProps) {
  const dispatch = useAppDispatch();
  const sheetId = useId();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // A sheet is a separate window and would cover the ringing screen.
  const isVisible = !useAppSelector(selectIsAlarmRinging) && isOpen;

  // RBSheet's drag handler keeps the callback of its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    if (isOpen && !isFocused) {
      onCloseRef.current();
    }
  }, [isOpen, isFocused]);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    dispatch(sheetOpened(sheetId));
    return () => {
      dispatch(sheetClosed(sheetId));
    };
  }, [isVisible, sheetId, dispatch]);

  // iOS never reports the dismissal of a modal in a hidden tab, whose host view would go on blocking touches.
  if (!isFocused) {
    return null;
  }

  // The window's native fade replaces RBSheet's height animation, which runs in JavaScript.
  return (
    <RBSheet
      draggable
      closeOnPressBack
      closeDuration={0}
      onClose={() => onCloseRef.current()}
      customModalProps={{
        visible: isVisible,
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: [styles.mask, {paddingTop: insets.top + spacing.gap}],
        container: [styles.sheet, layout === 'list' && styles.tall],
        draggableIcon: styles.handle,
      }}>
      <View style={styles.background}>
        <GradientFill stops={gradients.sheet} />
      </View>
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.body, {paddingBottom: insets.bottom}]}>
        <View style={styles.header}>
          <Typography
            variant="heading"
            role="heading"
            isCentered
            numberOfLines={3}
            style={styles.title}>
            {title}
          </Typography>
          <IconButton
            label="Close"
            icon={X}
            variant="plain"
            onPress={onClose}
          />
        </View>
        {layout === 'form' ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.form}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        <ToastOutlet sheetId={sheetId} style={styles.toast} />
      </View>
    </RBSheet>
  );
}

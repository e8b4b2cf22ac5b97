import Trash from 'lucide-react-native/icons/trash';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Icon from '../../../UI/Icon';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface DeleteBackdropProps {
  /** The row's horizontal offset, which is negative during the swipe. */
  translation: SharedValue<number>;
}

/** Follows the row's edge, because it would show through the translucent card. */
export default function DeleteBackdrop({translation}: DeleteBackdropProps) {
  const followingStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translation.get()}],
  }));
  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={[styles.backdrop, followingStyle]}>
        <Icon icon={Trash} color="destructive" />
        <Typography variant="label" color="destructive">
          Delete
        </Typography>
      </Animated.View>
    </View>
  );
}

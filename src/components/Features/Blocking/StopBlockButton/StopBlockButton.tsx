import Lock from 'lucide-react-native/icons/lock';
import {View} from 'react-native';
import {
  getBlockEndMs,
  type BlockSession,
} from '../../../../domain/blocking/block';
import {
  formatCountdown,
  formatSpokenRemaining,
} from '../../../../domain/time/format';
import {SECOND_MS} from '../../../../domain/time/units';
import {useNow} from '../../../../hooks/useNow';
import {useAppDispatch} from '../../../../redux/hooks';
import {stopBlock} from '../../../../redux/thunks/blocking';
import {sizes} from '../../../../theme';
import Icon from '../../../UI/Icon';
import PillButton from '../../../UI/PillButton';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface StopBlockButtonProps {
  block: BlockSession;
  size: 'large' | 'chip';
  onStopped?(): void;
}

/** Not a disabled `PillButton`, whose dimming would make the countdown hard to read. */
function LockedStopButton({block, size}: StopBlockButtonProps) {
  const endMs = getBlockEndMs(block);
  const remainingSec = (endMs - useNow(SECOND_MS, endMs)) / SECOND_MS;
  const countdown = formatCountdown(remainingSec);
  return (
    <View
      accessible
      role="button"
      aria-disabled
      aria-label={`Stop block, locked, ${formatSpokenRemaining(remainingSec)}`}
      style={[styles.pill, size === 'large' && styles.large]}>
      <Icon icon={Lock} size={sizes.iconSmall} color="textSecondary" />
      {size === 'large' ? (
        <Typography variant="button" color="textSecondary" isTabular>
          Stop · {countdown}
        </Typography>
      ) : (
        <View>
          <Typography variant="tab" color="textSecondary">
            Stop
          </Typography>
          <Typography variant="caption" isTabular style={styles.countdown}>
            {countdown}
          </Typography>
        </View>
      )}
    </View>
  );
}

export default function StopBlockButton({
  block,
  size,
  onStopped,
}: StopBlockButtonProps) {
  const dispatch = useAppDispatch();
  if (block.intensity === 'locked') {
    return <LockedStopButton block={block} size={size} />;
  }
  return (
    <PillButton
      title={size === 'large' ? 'Stop block' : 'Stop'}
      label="Stop block"
      size={size}
      variant={size === 'large' ? 'outline' : 'secondary'}
      onPress={() => {
        dispatch(stopBlock());
        onStopped?.();
      }}
    />
  );
}

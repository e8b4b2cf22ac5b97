import Check from 'lucide-react-native/icons/check';
import {floorToMinuteSec} from '../../../../domain/pomodoro/focusedTime';
import {
  formatDuration,
  formatSpokenDuration,
} from '../../../../domain/time/format';
import {useAppSelector} from '../../../../redux/hooks';
import {selectSessionFocusedMs} from '../../../../redux/selectors/pomodoro';
import Icon from '../../../UI/Icon';
import Typography from '../../../UI/Typography';
import TimerRing from '../TimerRing';
import {RING_MAX_FONT_SCALE} from '../TimerRing/styles';
import styles from './styles';

interface FinishedRingProps {
  diameter: number;
}

const ICON_TO_RING_RATIO = 0.22;

export default function FinishedRing({diameter}: FinishedRingProps) {
  const focusedSec = floorToMinuteSec(useAppSelector(selectSessionFocusedMs));
  return (
    <TimerRing
      label={`Session complete, ${formatSpokenDuration(focusedSec)} of focus`}
      diameter={diameter}
      fraction={1}
      color="accent">
      <Icon icon={Check} color="accent" size={diameter * ICON_TO_RING_RATIO} />
      <Typography variant="section" maxFontSizeMultiplier={1}>
        Session complete
      </Typography>
      <Typography
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={RING_MAX_FONT_SCALE}
        style={styles.caption}>
        {formatDuration(focusedSec)} of focus
      </Typography>
    </TimerRing>
  );
}

import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import {View} from 'react-native';
import {floorToMinuteSec} from '../../../../domain/pomodoro/focusedTime';
import {
  formatDuration,
  formatSpokenDuration,
} from '../../../../domain/time/format';
import {MINUTE_MS} from '../../../../domain/time/units';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {useNow} from '../../../../hooks/useNow';
import {useAppSelector} from '../../../../redux/hooks';
import {selectNowMs} from '../../../../redux/selectors/app';
import {selectTodayFocusedMs} from '../../../../redux/selectors/pomodoro';
import {sizes} from '../../../../theme';
import Icon from '../../../UI/Icon';
import Typography from '../../../UI/Typography';
import styles from './styles';

export default function FocusedTimeChip() {
  const isNarrow = useIsNarrow();
  // During focus, the total gains a minute at each whole minute after this.
  const anchorMs = useAppSelector(
    state =>
      selectNowMs(state) - selectTodayFocusedMs(state, selectNowMs(state)),
  );
  const nowMs = useNow(MINUTE_MS, anchorMs);
  const focusedSec = floorToMinuteSec(
    useAppSelector(state => selectTodayFocusedMs(state, nowMs)),
  );

  return (
    <View
      accessible
      aria-label={`${formatSpokenDuration(focusedSec)} of focus today`}
      style={[styles.chip, isNarrow && styles.narrow]}>
      {!isNarrow && <Icon icon={ChartNoAxesColumn} size={sizes.iconSmall} />}
      <Typography variant={isNarrow ? 'caption' : 'label'} style={styles.text}>
        {formatDuration(focusedSec)} today
      </Typography>
    </View>
  );
}

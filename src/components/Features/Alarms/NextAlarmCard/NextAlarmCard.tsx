import {Image, View} from 'react-native';
import {getArtwork} from '../../../../assets/getArtwork';
import {DEFAULT_ALARM_SOUND_ID} from '../../../../domain/alarms/alarm';
import {
  formatSpokenTimeUntil,
  formatTimeUntil,
} from '../../../../domain/alarms/alarmFormat';
import {useUpcomingAlarm} from '../../../../hooks/useUpcomingAlarm';
import GradientFill from '../../../UI/GradientFill';
import Typography from '../../../UI/Typography';
import styles, {SCRIM} from './styles';

const NIGHT_ARTWORK_ID = 'summer-night';

export default function NextAlarmCard() {
  const upcoming = useUpcomingAlarm();
  const label = upcoming
    ? `Next alarm in ${formatSpokenTimeUntil(upcoming.timeMs, upcoming.nowMs)}`
    : 'No alarm set';

  return (
    <View accessible aria-label={label} style={styles.card}>
      <Image
        source={
          getArtwork(upcoming ? DEFAULT_ALARM_SOUND_ID : NIGHT_ARTWORK_ID).tile
        }
        style={styles.image}
      />
      <GradientFill stops={SCRIM} />
      <Typography variant="label">
        {upcoming ? 'Next alarm' : 'All alarms are off'}
      </Typography>
      <Typography variant="heading" isTabular>
        {upcoming
          ? `In ${formatTimeUntil(upcoming.timeMs, upcoming.nowMs)}`
          : label}
      </Typography>
    </View>
  );
}

import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import {Image} from 'react-native';
import {getArtwork} from '../../../../assets/getArtwork';
import {DEFAULT_ALARM_SOUND_ID} from '../../../../domain/alarms/alarm';
import Card from '../../../UI/Card';
import EmptyState from '../../../UI/EmptyState';
import styles from './styles';

interface NoAlarmsCardProps {
  onAdd(): void;
}

export default function NoAlarmsCard({onAdd}: NoAlarmsCardProps) {
  return (
    <Card style={styles.card}>
      <Image
        aria-hidden
        source={getArtwork(DEFAULT_ALARM_SOUND_ID).tile}
        style={styles.image}
      />
      <EmptyState
        icon={AlarmClock}
        title="No alarms yet"
        message="Wake up to a sound that rises from silence."
        button={{title: 'Set an alarm', onPress: onAdd}}
      />
    </Card>
  );
}

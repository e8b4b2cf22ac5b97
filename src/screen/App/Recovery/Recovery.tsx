import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {ScrollView} from 'react-native';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import EmptyState from '../../../components/UI/EmptyState';
import PillButton from '../../../components/UI/PillButton';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectRingingAlarm} from '../../../redux/selectors/alarms';
import {alarmAnswered} from '../../../redux/slice/alarmsSlice';
import styles from './styles';

const TEXTS = {
  unreadable: {
    title: 'Your saved data couldn’t be opened',
    message:
      'Nothing has been changed, and your alarms are still set. Free up some storage or restart your phone, then try again.',
  },
  newerVersion: {
    title: 'Please update the app',
    message:
      'Your mixes and alarms were saved by a newer version of White Noise Focus. They are untouched and will open after the update.',
  },
  renderError: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Your mixes and alarms are safe.',
  },
};

interface RecoveryProps {
  reason: keyof typeof TEXTS;
  onRetry(): void;
}

export default function Recovery({reason, onRetry}: RecoveryProps) {
  const dispatch = useAppDispatch();
  const alarm = useAppSelector(selectRingingAlarm);
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={CircleAlert}
          {...TEXTS[reason]}
          button={{title: 'Try again', onPress: onRetry}}
        />
        {alarm && (
          <PillButton
            title="Stop alarm"
            onPress={() => dispatch(alarmAnswered(alarm.id, 'stop'))}
          />
        )}
      </ScrollView>
    </ScreenFrame>
  );
}

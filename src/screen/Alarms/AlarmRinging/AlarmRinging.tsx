import dayjs from 'dayjs';
import {useEffect} from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  ScrollView,
  View,
} from 'react-native';
import AlarmTime from '../../../components/Features/Alarms/AlarmTime';
import Sunrise from '../../../components/Features/Alarms/Sunrise';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import PillButton from '../../../components/UI/PillButton';
import Typography from '../../../components/UI/Typography';
import {getAlarmTitle} from '../../../domain/alarms/alarm';
import {formatSnoozeLabel} from '../../../domain/alarms/alarmFormat';
import {getFadeEndSec} from '../../../domain/alarms/alarmTransitions';
import {MINUTE_MS, SECOND_MS} from '../../../domain/time/units';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {useNow} from '../../../hooks/useNow';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectRingingAlarm} from '../../../redux/selectors/alarms';
import {alarmAnswered} from '../../../redux/slice/alarmsSlice';
import styles from './styles';

export default function AlarmRinging() {
  const dispatch = useAppDispatch();
  const alarm = useAppSelector(selectRingingAlarm);
  const now = dayjs(useNow(MINUTE_MS));
  const isNarrow = useIsNarrow();
  const title = alarm && getAlarmTitle(alarm);

  useEffect(() => {
    if (!title) {
      return;
    }
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`${title} is ringing`);
    // Android shows this screen over the lock screen, so Back must not leave it.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, [title]);

  if (!alarm) {
    return null;
  }
  return (
    <View aria-modal style={styles.screen}>
      <ScreenFrame
        background={<Sunrise endMs={getFadeEndSec(alarm) * SECOND_MS} />}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <View style={styles.spaceAbove} />
          <Typography isCentered>{now.format('dddd D MMMM')}</Typography>
          <AlarmTime
            hour={now.hour()}
            minute={now.minute()}
            variant={isNarrow ? 'timeMedium' : 'timeLarge'}
          />
          <Typography variant="heading" role="heading" isCentered>
            {title}
          </Typography>
          <View style={styles.spaceBelow} />
        </ScrollView>
        <View style={styles.buttons}>
          <PillButton
            title="Stop"
            style={styles.button}
            onPress={() => dispatch(alarmAnswered(alarm.id, 'stop'))}
          />
          <PillButton
            title={formatSnoozeLabel(alarm)}
            variant="outline"
            style={styles.button}
            onPress={() => dispatch(alarmAnswered(alarm.id, 'snooze'))}
          />
        </View>
      </ScreenFrame>
    </View>
  );
}

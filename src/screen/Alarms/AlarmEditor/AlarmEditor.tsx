import type {StackScreenProps} from '@react-navigation/stack';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {useCallback, useState} from 'react';
import {ScrollView, View} from 'react-native';
import AlarmOptions from '../../../components/Features/Alarms/AlarmOptions';
import PhoneLimitsNote from '../../../components/Features/Alarms/PhoneLimitsNote';
import RepeatDayPicker from '../../../components/Features/Alarms/RepeatDayPicker';
import RingSummary from '../../../components/Features/Alarms/RingSummary';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import StackHeader from '../../../components/layout/StackHeader';
import ConfirmationSheet from '../../../components/Modals/ConfirmationSheet';
import {usePlatformComponents} from '../../../components/platformComponents';
import IconButton from '../../../components/UI/IconButton';
import PillButton from '../../../components/UI/PillButton';
import type routes from '../../../constants/routes';
import {
  DEFAULT_ALARM_SETTINGS,
  getAlarmSettings,
  type AlarmSettings,
} from '../../../domain/alarms/alarm';
import {useLeaveConfirmation} from '../../../hooks/useLeaveConfirmation';
import type {StackParamList} from '../../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectAlarm} from '../../../redux/selectors/alarms';
import {selectUses24HourClock} from '../../../redux/selectors/app';
import {deleteAlarm, saveAlarm} from '../../../redux/thunks/alarms';
import styles from './styles';

type AlarmEditorProps = StackScreenProps<
  StackParamList,
  typeof routes.ALARM_EDITOR
>;

export default function AlarmEditor({route}: AlarmEditorProps) {
  const alarmId = route.params?.alarmId;
  const dispatch = useAppDispatch();
  const {TimePicker} = usePlatformComponents();
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const alarm = useAppSelector(state => selectAlarm(state, alarmId));
  const [initialSettings] = useState(
    getAlarmSettings(alarm ?? DEFAULT_ALARM_SETTINGS),
  );
  const [settings, setSettings] = useState(initialSettings);
  const changeSettings = useCallback(
    (changes: Partial<AlarmSettings>) =>
      setSettings(previous => ({...previous, ...changes})),
    [],
  );

  const hasChanges =
    JSON.stringify(settings) !== JSON.stringify(initialSettings);
  const {isConfirming, cancelLeaving, leaveScreen} =
    useLeaveConfirmation(hasChanges);
  const saveAndClose = () =>
    leaveScreen(() => dispatch(saveAlarm(settings, alarmId)));

  return (
    <ScreenFrame>
      <StackHeader
        title={alarmId ? 'Edit alarm' : 'New alarm'}
        backLabel="Cancel"
        backIcon={X}>
        {alarmId && (
          <IconButton
            label="Delete alarm"
            icon={Trash}
            variant="destructive"
            onPress={() => leaveScreen(() => dispatch(deleteAlarm(alarmId)))}
          />
        )}
      </StackHeader>
      {/* A tap in a sheet bubbles through this view, which would spend it on the keyboard. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View>
          <TimePicker
            hour={settings.hour}
            minute={settings.minute}
            uses24HourClock={uses24HourClock}
            onChange={changeSettings}
          />
          <RingSummary settings={settings} />
        </View>
        <RepeatDayPicker
          repeatDays={settings.repeatDays}
          onChange={repeatDays => changeSettings({repeatDays})}
        />
        <AlarmOptions settings={settings} onChange={changeSettings} />
        <PhoneLimitsNote />
      </ScrollView>
      <View style={styles.footer}>
        <PillButton title="Save" onPress={saveAndClose} />
      </View>
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Save this alarm?"
        message="Your changes haven’t been saved yet."
        buttons={[
          {title: 'Save alarm', onPress: saveAndClose},
          {
            title: 'Discard changes',
            isDestructive: true,
            onPress: () => leaveScreen(),
          },
        ]}
        cancelTitle="Keep editing"
        onClose={cancelLeaving}
      />
    </ScreenFrame>
  );
}

import {useEffect} from 'react';
import {View} from 'react-native';
import {
  DEFAULT_ALARM_SOUND_ID,
  getAlarmSoundTitle,
} from '../../../../domain/alarms/alarm';
import {getSound} from '../../../../domain/library/catalog';
import {CATEGORY_TITLES} from '../../../../domain/library/categories';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectAlarmSoundIds} from '../../../../redux/selectors/alarms';
import {alarmSoundPreviewed} from '../../../../redux/slice/alarmsSlice';
import ChoiceList from '../../../Modals/ChoiceList';
import PillButton from '../../../UI/PillButton';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface AlarmSoundPickerProps {
  soundId: string;
  onChange(soundId: string): void;
  onDone(): void;
}

function isDownload(soundId: string): boolean {
  return soundId !== DEFAULT_ALARM_SOUND_ID && !getSound(soundId).bundled;
}

export default function AlarmSoundPicker({
  soundId,
  onChange,
  onDone,
}: AlarmSoundPickerProps) {
  const dispatch = useAppDispatch();
  const choices = useAppSelector(selectAlarmSoundIds).map(id => ({
    id,
    title: getAlarmSoundTitle(id),
    caption:
      id === DEFAULT_ALARM_SOUND_ID
        ? 'Made for waking up'
        : CATEGORY_TITLES[getSound(id).category],
    artworkId: id,
    isSelected: id === soundId,
  }));

  useEffect(
    () => () => {
      dispatch(alarmSoundPreviewed(null));
    },
    [dispatch],
  );

  function chooseSound({id}: {id: string}) {
    onChange(id);
    dispatch(alarmSoundPreviewed(id));
  }

  return (
    <>
      <ChoiceList
        header={
          <Typography variant="caption" color="textSecondary" isCentered>
            Tap a sound to hear it. Download more in Library.
          </Typography>
        }
        sections={[
          {title: 'Built in', data: choices.filter(({id}) => !isDownload(id))},
          {title: 'Downloads', data: choices.filter(({id}) => isDownload(id))},
        ]}
        onChoose={chooseSound}
      />
      <View style={styles.footer}>
        <PillButton title="Done" onPress={onDone} />
      </View>
    </>
  );
}

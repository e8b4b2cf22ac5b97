import {useState} from 'react';
import {View} from 'react-native';
import {
  FADE_IN_RANGE_SEC,
  getAlarmSoundTitle,
  SNOOZE_OPTIONS_MIN,
  type AlarmSettings,
} from '../../../../domain/alarms/alarm';
import {formatDuration} from '../../../../domain/time/format';
import Sheet from '../../../Modals/Sheet';
import DurationSlider from '../../../UI/DurationSlider';
import FormRow from '../../../UI/FormRow';
import PillButton from '../../../UI/PillButton';
import RowGroup from '../../../UI/RowGroup';
import SegmentedPicker from '../../../UI/SegmentedPicker';
import Typography from '../../../UI/Typography';
import AlarmLabelForm from '../AlarmLabelForm';
import AlarmSoundPicker from '../AlarmSoundPicker';

interface AlarmOptionsProps {
  settings: AlarmSettings;
  onChange(changes: Partial<AlarmSettings>): void;
}

const FADE_IN_STEP_SEC = 30;
const SNOOZE_OPTIONS = SNOOZE_OPTIONS_MIN.map(value => ({
  value,
  title: `${value} min`,
}));

/** The editor's rows for label, sound, fade-in and snooze, with their sheets. */
export default function AlarmOptions({settings, onChange}: AlarmOptionsProps) {
  const [openSheet, setOpenSheet] = useState<
    'label' | 'sound' | 'fadeIn' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <View>
      <RowGroup>
        <FormRow
          title="Label"
          value={settings.label || 'None'}
          onPress={() => setOpenSheet('label')}
        />
        <FormRow
          title="Sound"
          value={getAlarmSoundTitle(settings.soundId)}
          onPress={() => setOpenSheet('sound')}
        />
        <FormRow
          title="Fade-in"
          value={formatDuration(settings.fadeInSec)}
          onPress={() => setOpenSheet('fadeIn')}
        />
        <FormRow title="Snooze">
          <SegmentedPicker
            label="Snooze"
            options={SNOOZE_OPTIONS}
            value={settings.snoozeMin}
            onChange={snoozeMin => onChange({snoozeMin})}
          />
        </FormRow>
      </RowGroup>

      <Sheet
        isOpen={openSheet === 'label'}
        title="Alarm label"
        onClose={closeSheet}>
        <AlarmLabelForm
          label={settings.label}
          onChange={label => onChange({label})}
          onDone={closeSheet}
        />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'sound'}
        title="Alarm sound"
        layout="list"
        onClose={closeSheet}>
        <AlarmSoundPicker
          soundId={settings.soundId}
          onChange={soundId => onChange({soundId})}
          onDone={closeSheet}
        />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'fadeIn'}
        title="Wake gently"
        onClose={closeSheet}>
        <Typography variant="paragraph" color="textSecondary" isCentered>
          The sound rises from silence to full volume over this time.
        </Typography>
        <DurationSlider
          label="Fade-in"
          valueSec={settings.fadeInSec}
          rangeSec={FADE_IN_RANGE_SEC}
          stepSec={FADE_IN_STEP_SEC}
          onChange={fadeInSec => onChange({fadeInSec})}
        />
        <PillButton title="Done" onPress={closeSheet} />
      </Sheet>
    </View>
  );
}

import {
  DURATION_RANGES,
  type PomodoroDurations,
} from '../../../../domain/pomodoro/durations';
import {getSessionDurationMs} from '../../../../domain/pomodoro/phases';
import {formatCount} from '../../../../domain/text/formatCount';
import {formatDuration} from '../../../../domain/time/format';
import {SECOND_MS} from '../../../../domain/time/units';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectDurations,
  selectFocusSound,
  selectSessionStatus,
} from '../../../../redux/selectors/pomodoro';
import {durationsChanged} from '../../../../redux/slice/focusSlice';
import FormRow from '../../../UI/FormRow';
import PillButton from '../../../UI/PillButton';
import RowGroup from '../../../UI/RowGroup';
import Stepper from '../../../UI/Stepper';
import Typography from '../../../UI/Typography';

interface FocusSettingsFormProps {
  onChooseSound(): void;
  onDone(): void;
}

const FIELDS: {name: keyof PomodoroDurations; title: string; step: number}[] = [
  {name: 'focusMin', title: 'Focus', step: 5},
  {name: 'shortBreakMin', title: 'Short break', step: 1},
  {name: 'longBreakMin', title: 'Long break', step: 5},
  {name: 'longBreakInterval', title: 'Long break after', step: 1},
];

export default function FocusSettingsForm({
  onChooseSound,
  onDone,
}: FocusSettingsFormProps) {
  const dispatch = useAppDispatch();
  const durations = useAppSelector(selectDurations);
  const sound = useAppSelector(selectFocusSound);
  const status = useAppSelector(selectSessionStatus);
  const total = formatDuration(getSessionDurationMs(durations) / SECOND_MS);

  return (
    <>
      <Typography variant="caption" color="textSecondary" isCentered>
        {status === 'running' || status === 'paused'
          ? `Times apply from your next session: ${total}`
          : `A session takes ${total}`}
      </Typography>
      <RowGroup variant="plain">
        {FIELDS.map(({name, title, step}) => (
          <FormRow key={name} title={title}>
            <Stepper
              label={title}
              value={durations[name]}
              range={DURATION_RANGES[name]}
              step={step}
              formatValue={value =>
                name === 'longBreakInterval'
                  ? formatCount(value, 'cycle')
                  : `${value} min`
              }
              onChange={value => dispatch(durationsChanged({[name]: value}))}
            />
          </FormRow>
        ))}
        <FormRow
          title="Sound"
          value={sound?.title ?? 'None'}
          onPress={onChooseSound}
        />
      </RowGroup>
      <PillButton title="Done" onPress={onDone} />
    </>
  );
}

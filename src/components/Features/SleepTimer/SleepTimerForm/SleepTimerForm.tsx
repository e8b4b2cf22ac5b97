import {useState} from 'react';
import {View} from 'react-native';
import {
  createSleepTimer,
  FADE_RANGE_SEC,
  getFadeStartMs,
  getTimerEndMs,
  parseTimerMinutes,
  TIMER_PRESETS_MIN,
  TIMER_RANGE_MIN,
  type SleepTimerChoice,
} from '../../../../domain/sleepTimer/sleepTimer';
import {MINUTE_MS} from '../../../../domain/time/units';
import {useFormatClockTime} from '../../../../hooks/useFormatClockTime';
import {useNow} from '../../../../hooks/useNow';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectSleepTimer} from '../../../../redux/selectors/playback';
import {
  sleepTimerCancelled,
  sleepTimerStarted,
} from '../../../../redux/slice/sleepTimerSlice';
import DurationSlider from '../../../UI/DurationSlider';
import PillButton from '../../../UI/PillButton';
import TextField from '../../../UI/TextField';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface SleepTimerFormProps {
  onDone(): void;
}

const RANGE_TEXT = `${TIMER_RANGE_MIN.min} to ${TIMER_RANGE_MIN.max}`;
const FADE_STEP_SEC = 10;

export default function SleepTimerForm({onDone}: SleepTimerFormProps) {
  const dispatch = useAppDispatch();
  const lastChoice = useAppSelector(state => state.sleepTimer.lastChoice);
  const isRunning = useAppSelector(state => selectSleepTimer(state) !== null);
  const formatClockTime = useFormatClockTime();
  const nowMs = useNow(MINUTE_MS);
  const [minutesText, setMinutesText] = useState(
    String(lastChoice.durationMin),
  );
  const [isCustom, setIsCustom] = useState(
    !TIMER_PRESETS_MIN.includes(lastChoice.durationMin),
  );
  const [fadeSec, setFadeSec] = useState(lastChoice.fadeSec);
  const [wasStartRefused, setWasStartRefused] = useState(false);

  const durationMin = parseTimerMinutes(minutesText);
  const maxFadeSec = Math.min(
    FADE_RANGE_SEC.max,
    (durationMin ?? Infinity) * 60,
  );

  function formatSchedule(choice: SleepTimerChoice) {
    const timer = createSleepTimer(choice, nowMs);
    return `Fades from ${formatClockTime(getFadeStartMs(timer))}, silent at ${formatClockTime(getTimerEndMs(timer))}`;
  }

  function renderOption(
    title: string,
    isChecked: boolean,
    onPress: () => void,
  ) {
    return (
      <PillButton
        key={title}
        title={title}
        size="chip"
        variant={isChecked ? 'primary' : 'secondary'}
        isChecked={isChecked}
        style={styles.option}
        onPress={onPress}
      />
    );
  }

  function choosePreset(presetMin: number) {
    setIsCustom(false);
    setMinutesText(String(presetMin));
  }

  function startTimer() {
    if (durationMin === null) {
      setWasStartRefused(true);
      return;
    }
    dispatch(sleepTimerStarted({durationMin, fadeSec}));
    onDone();
  }

  function cancelTimer() {
    dispatch(sleepTimerCancelled());
    onDone();
  }

  return (
    <>
      <Typography variant="caption" color="textSecondary" isCentered>
        {durationMin === null
          ? 'Choose how long to play'
          : formatSchedule({durationMin, fadeSec})}
      </Typography>
      <View role="radiogroup" aria-label="Timer length" style={styles.options}>
        {TIMER_PRESETS_MIN.map(presetMin =>
          renderOption(
            `${presetMin} min`,
            !isCustom && durationMin === presetMin,
            () => choosePreset(presetMin),
          ),
        )}
        {renderOption('Custom', isCustom, () => setIsCustom(true))}
      </View>
      {isCustom && (
        <TextField
          label={`Minutes, ${RANGE_TEXT}`}
          value={minutesText}
          error={
            wasStartRefused && durationMin === null
              ? `Enter a whole number from ${RANGE_TEXT}.`
              : null
          }
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={setMinutesText}
        />
      )}
      <DurationSlider
        label="Fade out"
        valueSec={Math.min(fadeSec, maxFadeSec)}
        rangeSec={{min: FADE_RANGE_SEC.min, max: maxFadeSec}}
        stepSec={FADE_STEP_SEC}
        onChange={setFadeSec}
      />
      <PillButton
        title={isRunning ? 'Restart' : 'Start'}
        onPress={startTimer}
      />
      {isRunning && (
        <PillButton
          title="Cancel timer"
          variant="outline"
          onPress={cancelTimer}
        />
      )}
    </>
  );
}

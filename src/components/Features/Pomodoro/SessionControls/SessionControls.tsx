import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import {View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectIsPomodoroLocked,
  selectSessionStatus,
} from '../../../../redux/selectors/pomodoro';
import {
  pausePomodoro,
  resumePomodoro,
  skipPomodoroPhase,
  startPomodoro,
  stopPomodoro,
} from '../../../../redux/thunks/pomodoro';
import IconButton from '../../../UI/IconButton';
import PillButton from '../../../UI/PillButton';
import styles, {SIDE_BUTTON_DIAMETER} from './styles';

interface SessionControlsProps {
  /** The diameter of Pause, and the height of the row in every state. */
  height: number;
}

export default function SessionControls({height}: SessionControlsProps) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  const isLocked = useAppSelector(selectIsPomodoroLocked);
  const isPaused = status === 'paused';
  const toggleIcon = isPaused ? Play : Pause;

  if (status === 'idle' || status === 'finished') {
    return (
      <View style={[styles.pills, {minHeight: height}]}>
        {status === 'finished' && (
          <PillButton
            title="Done"
            variant="secondary"
            style={styles.done}
            onPress={() => dispatch(stopPomodoro())}
          />
        )}
        <PillButton
          title={status === 'idle' ? 'Start' : 'Start again'}
          icon={Play}
          style={styles.start}
          onPress={() => dispatch(startPomodoro())}
        />
      </View>
    );
  }
  return (
    <View style={styles.buttons}>
      <IconButton
        label="Stop session"
        icon={Square}
        diameter={SIDE_BUTTON_DIAMETER}
        isFilled
        isDisabled={isLocked}
        onPress={() => dispatch(stopPomodoro())}
      />
      <IconButton
        label={isPaused ? 'Resume session' : 'Pause session'}
        icon={isLocked ? Lock : toggleIcon}
        variant="primary"
        diameter={height}
        isFilled={!isLocked}
        isDisabled={isLocked}
        onPress={() => dispatch(isPaused ? resumePomodoro() : pausePomodoro())}
      />
      <IconButton
        label="Skip phase"
        icon={SkipForward}
        diameter={SIDE_BUTTON_DIAMETER}
        isFilled
        isDisabled={isLocked}
        onPress={() => dispatch(skipPomodoroPhase())}
      />
    </View>
  );
}

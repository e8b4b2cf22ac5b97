import Lock from 'lucide-react-native/icons/lock';
import {View} from 'react-native';
import {getSelectedCount} from '../../../../domain/blocking/appSelection';
import {
  BLOCK_RANGE_MIN,
  INTENSITY_TITLES,
  type BlockOptions,
} from '../../../../domain/blocking/block';
import {formatDuration} from '../../../../domain/time/format';
import {useFormatClockTime} from '../../../../hooks/useFormatClockTime';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectAppSelection,
  selectBlockOptions,
  selectSelectionError,
} from '../../../../redux/selectors/blocking';
import {blockOptionsChanged} from '../../../../redux/slice/blockingSlice';
import FormRow from '../../../UI/FormRow';
import PillButton from '../../../UI/PillButton';
import RowGroup from '../../../UI/RowGroup';
import SegmentedPicker from '../../../UI/SegmentedPicker';
import Stepper from '../../../UI/Stepper';
import Typography from '../../../UI/Typography';
import {FOCUS_PHASES_TITLE, INTENSITY_DESCRIPTIONS} from '../blockingText';
import type {BlockingFlow} from '../useBlockingFlow';
import {useLockInEndMs} from '../useLockInEndMs';
import styles from './styles';

interface BlockOptionsFormProps {
  flow: BlockingFlow;
}

const INTENSITY_OPTIONS = (['gentle', 'firm', 'locked'] as const).map(
  value => ({value, title: INTENSITY_TITLES[value]}),
);
const MODE_OPTIONS = [
  {value: 'focusPhases', title: FOCUS_PHASES_TITLE},
  {value: 'fixed', title: 'Fixed time'},
] as const;
const DURATION_STEP_MIN = 5;
const LONG_DURATION = {aboveMin: 60, stepMin: 15};

/** Long durations move in larger steps, so that four hours is not 47 taps away. */
function snapDuration(previousMin: number, steppedMin: number): number {
  const {aboveMin, stepMin} = LONG_DURATION;
  const round = steppedMin > previousMin ? Math.ceil : Math.floor;
  return steppedMin > aboveMin
    ? round(steppedMin / stepMin) * stepMin
    : steppedMin;
}

export default function BlockOptionsForm({flow}: BlockOptionsFormProps) {
  const dispatch = useAppDispatch();
  const {intensity, mode, durationMin} = useAppSelector(selectBlockOptions);
  const selection = useAppSelector(selectAppSelection);
  const selectionError = useAppSelector(selectSelectionError);
  const endTime = useFormatClockTime()(useLockInEndMs());
  const changeOptions = (changes: Partial<BlockOptions>) =>
    dispatch(blockOptionsChanged(changes));

  return (
    <>
      <View style={styles.field}>
        <Typography variant="caption" color="textSecondary" aria-hidden>
          Intensity
        </Typography>
        <SegmentedPicker
          isStretched
          label="Intensity"
          options={INTENSITY_OPTIONS}
          value={intensity}
          onChange={value => changeOptions({intensity: value})}
        />
        <Typography variant="caption" color="textSecondary">
          {INTENSITY_DESCRIPTIONS[intensity]}
        </Typography>
      </View>
      <View style={styles.field}>
        <Typography variant="caption" color="textSecondary" aria-hidden>
          Time
        </Typography>
        <SegmentedPicker
          isStretched
          label="Time"
          options={MODE_OPTIONS}
          value={mode}
          onChange={value => changeOptions({mode: value})}
        />
        <RowGroup variant="plain">
          {mode === 'fixed' ? (
            <FormRow title="Duration">
              <Stepper
                label="Duration"
                value={durationMin}
                range={BLOCK_RANGE_MIN}
                step={DURATION_STEP_MIN}
                formatValue={value => formatDuration(value * 60)}
                onChange={value =>
                  changeOptions({durationMin: snapDuration(durationMin, value)})
                }
              />
            </FormRow>
          ) : (
            <View style={styles.modeDescription}>
              <Typography variant="caption" color="textSecondary">
                Runs with the focus timer, and starts it if needed. Your apps
                open during breaks.
              </Typography>
            </View>
          )}
          <FormRow
            title="Apps"
            value={
              selection ? `${getSelectedCount(selection)} selected` : 'None'
            }
            onPress={flow.chooseApps}
          />
        </RowGroup>
        {selectionError && (
          <Typography
            variant="caption"
            color={selection ? 'destructive' : 'textSecondary'}>
            {selectionError}
          </Typography>
        )}
      </View>
      <PillButton
        title={`Lock in until ${endTime}`}
        icon={Lock}
        isDisabled={selectionError !== null}
        onPress={flow.requestLockIn}
      />
    </>
  );
}

import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {formatSelection} from '../../../../domain/blocking/appSelection';
import {
  getBlockEndMs,
  INTENSITY_TITLES,
  type BlockSession,
} from '../../../../domain/blocking/block';
import {useFormatClockTime} from '../../../../hooks/useFormatClockTime';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectAccessStatus,
  selectRunStatus,
} from '../../../../redux/selectors/blocking';
import {enforcementRetried} from '../../../../redux/slice/blockingSlice';
import Banner from '../../../UI/Banner';
import FormRow from '../../../UI/FormRow';
import PillButton from '../../../UI/PillButton';
import RowGroup from '../../../UI/RowGroup';
import Typography from '../../../UI/Typography';
import AccessGuide from '../AccessGuide';
import {FOCUS_PHASES_TITLE, INTENSITY_DESCRIPTIONS} from '../blockingText';
import StopBlockButton from '../StopBlockButton';
import type {BlockingFlow} from '../useBlockingFlow';

interface BlockDetailsProps {
  block: BlockSession;
  flow: BlockingFlow;
}

function InterruptionBanner({reason}: {reason: string}) {
  return (
    <Banner
      icon={ShieldAlert}
      variant="warning"
      message={`Your apps aren’t blocked right now. ${reason}`}
    />
  );
}

function RepairSteps({block, flow}: BlockDetailsProps) {
  const dispatch = useAppDispatch();
  const hasAccess = useAppSelector(selectAccessStatus) === 'granted';
  if (!hasAccess) {
    return (
      <>
        <InterruptionBanner reason="Access was turned off." />
        <AccessGuide />
      </>
    );
  }
  if (block.isSelectionVoid) {
    return (
      <>
        <InterruptionBanner reason="Your iPhone forgot them when access was turned off." />
        <PillButton title="Choose apps again" onPress={flow.chooseApps} />
      </>
    );
  }
  return (
    <>
      <InterruptionBanner reason="The system didn’t accept the block." />
      <PillButton
        title="Try again"
        onPress={() => dispatch(enforcementRetried())}
      />
    </>
  );
}

function BlockSummary({block}: Pick<BlockDetailsProps, 'block'>) {
  const formatTime = useFormatClockTime();
  return (
    <>
      <Typography variant="caption" color="textSecondary" isCentered>
        {INTENSITY_DESCRIPTIONS[block.intensity]}
      </Typography>
      <RowGroup variant="plain">
        <FormRow title="Intensity" value={INTENSITY_TITLES[block.intensity]} />
        {block.mode === 'focusPhases' && (
          <FormRow title="Time" value={FOCUS_PHASES_TITLE} />
        )}
        <FormRow title="Ends at" value={formatTime(getBlockEndMs(block))} />
        <FormRow title="Apps" value={formatSelection(block.selection)} />
      </RowGroup>
    </>
  );
}

export default function BlockDetails({block, flow}: BlockDetailsProps) {
  const status = useAppSelector(state => selectRunStatus(state, block));
  return (
    <>
      {status === 'interrupted' ? (
        <RepairSteps block={block} flow={flow} />
      ) : (
        <BlockSummary block={block} />
      )}
      <StopBlockButton block={block} size="large" onStopped={flow.closeSheet} />
    </>
  );
}

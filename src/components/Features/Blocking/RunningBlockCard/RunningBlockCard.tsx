import Coffee from 'lucide-react-native/icons/coffee';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {formatSelection} from '../../../../domain/blocking/appSelection';
import {
  getBlockEndMs,
  INTENSITY_TITLES,
  type BlockSession,
} from '../../../../domain/blocking/block';
import {getNextBoundaryMs} from '../../../../domain/time/timeWindow';
import {useFormatClockTime} from '../../../../hooks/useFormatClockTime';
import {useAppSelector} from '../../../../redux/hooks';
import {selectNowMs} from '../../../../redux/selectors/app';
import {selectRunStatus} from '../../../../redux/selectors/blocking';
import {selectSessionStatus} from '../../../../redux/selectors/pomodoro';
import PillButton from '../../../UI/PillButton';
import StatusCard from '../StatusCard';
import StopBlockButton from '../StopBlockButton';
import type {BlockingFlow} from '../useBlockingFlow';

interface RunningBlockCardProps {
  block: BlockSession;
  flow: BlockingFlow;
}

export default function RunningBlockCard({block, flow}: RunningBlockCardProps) {
  const formatTime = useFormatClockTime();
  const status = useAppSelector(state => selectRunStatus(state, block));
  const resumeMs = useAppSelector(state =>
    getNextBoundaryMs(block.windows, selectNowMs(state)),
  );
  const isPaused =
    useAppSelector(selectSessionStatus) === 'paused' &&
    block.mode === 'focusPhases';
  const period = isPaused
    ? 'while paused'
    : `until ${formatTime(getBlockEndMs(block))}`;

  const content = {
    checking: {
      icon: Shield,
      title: 'Block Apps',
      caption: block.isConfirmed ? 'Checking…' : 'Starting…',
    },
    shielding: {
      icon: ShieldCheck,
      title: `${formatSelection(block.selection)} blocked`,
      caption: `${INTENSITY_TITLES[block.intensity]} ${period}`,
    },
    lifted: {
      icon: Coffee,
      title: 'Open for a break',
      caption: resumeMs
        ? `Resumes at ${formatTime(resumeMs)}`
        : 'Resumes with focus',
    },
    interrupted: {
      icon: ShieldAlert,
      title: 'Blocking interrupted',
      caption: 'Your apps are open',
    },
  }[status];

  return (
    <StatusCard {...content} onPress={flow.openOverview}>
      {status === 'interrupted' && (
        <PillButton
          title="Fix"
          label="Fix blocking"
          size="chip"
          onPress={flow.openOverview}
        />
      )}
      {(status === 'shielding' || status === 'lifted') && (
        <StopBlockButton block={block} size="chip" />
      )}
    </StatusCard>
  );
}

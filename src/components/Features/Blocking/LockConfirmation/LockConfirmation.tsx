import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import {useFormatClockTime} from '../../../../hooks/useFormatClockTime';
import {useAppSelector} from '../../../../redux/hooks';
import {
  selectBlockingPlatform,
  selectBlockOptions,
} from '../../../../redux/selectors/blocking';
import PillButton from '../../../UI/PillButton';
import FactRow from '../FactRow';
import type {BlockingFlow} from '../useBlockingFlow';
import {useLockInEndMs} from '../useLockInEndMs';

interface LockConfirmationProps {
  flow: BlockingFlow;
}

export default function LockConfirmation({flow}: LockConfirmationProps) {
  const {mode} = useAppSelector(selectBlockOptions);
  const platform = useAppSelector(selectBlockingPlatform);
  const endTime = useFormatClockTime()(useLockInEndMs());

  return (
    <>
      <FactRow
        icon={Lock}
        title={`Locked until ${endTime}`}
        message="You won’t be able to stop this block here before then."
      />
      {mode === 'focusPhases' && (
        <FactRow
          icon={Timer}
          title="The timer is locked too"
          message="No Pause, Skip or Stop. Your apps still open during breaks."
        />
      )}
      {platform === 'ios' && (
        <FactRow
          icon={Clock}
          title="The clock stays automatic"
          message="Your iPhone sets its own date and time until the block ends."
        />
      )}
      <PillButton
        title={`Lock until ${endTime}`}
        icon={Lock}
        onPress={flow.confirmLockIn}
      />
      <PillButton
        title="Change options"
        variant="outline"
        onPress={flow.openOverview}
      />
    </>
  );
}

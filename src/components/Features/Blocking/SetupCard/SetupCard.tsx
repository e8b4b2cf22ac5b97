import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import {formatSelection} from '../../../../domain/blocking/appSelection';
import {INTENSITY_TITLES} from '../../../../domain/blocking/block';
import {formatDuration} from '../../../../domain/time/format';
import {useAppSelector} from '../../../../redux/hooks';
import {
  selectAccessStatus,
  selectAppSelection,
  selectBlockingPlatform,
  selectBlockOptions,
  selectSetupStatus,
} from '../../../../redux/selectors/blocking';
import PillButton from '../../../UI/PillButton';
import {ACCESS_PROMPTS} from '../blockingText';
import StatusCard from '../StatusCard';
import type {BlockingFlow} from '../useBlockingFlow';

interface SetupCardProps {
  flow: BlockingFlow;
}

export default function SetupCard({flow}: SetupCardProps) {
  const status = useAppSelector(selectSetupStatus);
  const platform = useAppSelector(selectBlockingPlatform);
  const accessStatus = useAppSelector(selectAccessStatus);
  const selection = useAppSelector(selectAppSelection);
  const {intensity, mode, durationMin} = useAppSelector(selectBlockOptions);
  const summary = [
    INTENSITY_TITLES[intensity],
    mode === 'fixed' ? formatDuration(durationMin * 60) : 'In focus',
    selection && formatSelection(selection),
  ]
    // A line breaks between parts, never inside one.
    .map(part => part?.replaceAll(' ', '\u00a0'))
    .join(' · ');

  const {caption, button} = {
    checking: {caption: 'Checking access…', button: null},
    needsAccess: {
      caption:
        accessStatus === 'needsOverlay'
          ? 'Allow one more permission'
          : ACCESS_PROMPTS[platform],
      button: {title: 'Allow', onPress: flow.requestAccess},
    },
    unavailable: {
      caption: 'Blocking unavailable',
      button: {title: 'Try again', onPress: flow.requestAccess},
    },
    needsApps: {
      caption: selection ? 'Too many apps chosen' : 'No apps chosen',
      button: {title: 'Choose', label: 'Choose apps', onPress: flow.chooseApps},
    },
    ready: {
      caption: summary,
      button: {title: 'Lock in', onPress: flow.requestLockIn},
    },
  }[status];

  return (
    <StatusCard
      icon={status === 'unavailable' ? ShieldOff : Shield}
      title="Block Apps"
      caption={caption}
      onPress={flow.openOverview}>
      {button && (
        <PillButton
          size="chip"
          variant={status === 'ready' ? 'primary' : 'secondary'}
          {...button}
        />
      )}
    </StatusCard>
  );
}

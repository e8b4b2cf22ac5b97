import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectAccessStatus,
  selectBlockingPlatform,
} from '../../../../redux/selectors/blocking';
import {accessRequested} from '../../../../redux/slice/blockingSlice';
import PillButton from '../../../UI/PillButton';
import {ACCESS_PROMPTS} from '../blockingText';
import FactRow from '../FactRow';

const UNAVAILABLE_MESSAGES = {
  ios: 'Screen Time access wasn’t allowed, or this iPhone restricts it. The focus timer still works.',
  android:
    'This phone didn’t offer the permissions that blocking needs. The focus timer still works.',
};

/** Explains each permission before the system asks for it. */
export default function AccessGuide() {
  const dispatch = useAppDispatch();
  const platform = useAppSelector(selectBlockingPlatform);
  const status = useAppSelector(selectAccessStatus);
  const requestAccess = () => dispatch(accessRequested());

  if (status === 'denied') {
    return (
      <>
        <FactRow
          icon={ShieldOff}
          title="Blocking unavailable"
          message={UNAVAILABLE_MESSAGES[platform]}
        />
        <PillButton title="Try again" onPress={requestAccess} />
      </>
    );
  }
  if (platform === 'ios') {
    return (
      <>
        <FactRow
          icon={Hourglass}
          title="Screen Time does the blocking"
          message="Your iPhone shields the apps you choose, even when this app is closed."
        />
        <FactRow
          icon={EyeOff}
          title="Your choices stay private"
          message="We never see which apps you pick or how you use them."
        />
        <PillButton
          title={ACCESS_PROMPTS.ios}
          isDisabled={status === null}
          onPress={requestAccess}
        />
      </>
    );
  }
  const hasUsageAccess = status === 'needsOverlay';
  return (
    <>
      <FactRow
        icon={hasUsageAccess ? Check : Eye}
        title={hasUsageAccess ? '1. Usage access is on' : '1. Usage access'}
        message="Lets White Noise Focus see which app is open during a block, also in the background. This is never stored or shared."
      />
      <FactRow
        icon={Layers}
        title="2. Display over other apps"
        message="Lets it cover a blocked app with the shield. In Settings, choose White Noise Focus, switch it on and come back."
      />
      <PillButton
        title={
          hasUsageAccess ? 'Allow display over apps' : 'Allow usage access'
        }
        isDisabled={status === null}
        onPress={requestAccess}
      />
    </>
  );
}

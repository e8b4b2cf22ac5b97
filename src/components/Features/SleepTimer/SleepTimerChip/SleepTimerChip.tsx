import Moon from 'lucide-react-native/icons/moon';
import {useState} from 'react';
import Animated from 'react-native-reanimated';
import {getTimerEndMs} from '../../../../domain/sleepTimer/sleepTimer';
import {
  formatCountdown,
  formatSpokenRemaining,
} from '../../../../domain/time/format';
import {SECOND_MS} from '../../../../domain/time/units';
import {useNow} from '../../../../hooks/useNow';
import {useAppSelector} from '../../../../redux/hooks';
import {selectSleepTimer} from '../../../../redux/selectors/playback';
import {motion} from '../../../../theme/motion';
import Sheet from '../../../Modals/Sheet';
import PillButton from '../../../UI/PillButton';
import SleepTimerForm from '../SleepTimerForm';
import styles from './styles';

interface CountdownChipProps {
  endMs: number;
  onPress(): void;
}

function CountdownChip({endMs, onPress}: CountdownChipProps) {
  const remainingSec = (endMs - useNow(SECOND_MS, endMs)) / SECOND_MS;
  return (
    <PillButton
      title={`Stops in ${formatCountdown(remainingSec)}`}
      label={`Sleep timer, ${formatSpokenRemaining(remainingSec)}`}
      icon={Moon}
      size="chip"
      variant="accent"
      style={styles.chip}
      onPress={onPress}
    />
  );
}

export default function SleepTimerChip() {
  const timer = useAppSelector(selectSleepTimer);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      {timer ? (
        <Animated.View entering={motion.slideIn}>
          <CountdownChip endMs={getTimerEndMs(timer)} onPress={openSheet} />
        </Animated.View>
      ) : (
        <PillButton
          title="Sleep timer"
          icon={Moon}
          size="chip"
          variant="secondary"
          style={styles.chip}
          onPress={openSheet}
        />
      )}
      <Sheet isOpen={isSheetOpen} title="Sleep timer" onClose={closeSheet}>
        <SleepTimerForm onDone={closeSheet} />
      </Sheet>
    </>
  );
}

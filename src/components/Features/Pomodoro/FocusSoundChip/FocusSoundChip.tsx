import Music from 'lucide-react-native/icons/music';
import {useAppSelector} from '../../../../redux/hooks';
import {selectFocusSound} from '../../../../redux/selectors/pomodoro';
import PillButton from '../../../UI/PillButton';
import TapTarget from '../../../UI/TapTarget';
import Thumbnail from '../../../UI/Thumbnail';
import Typography from '../../../UI/Typography';
import styles, {THUMBNAIL_SIZE} from './styles';

interface FocusSoundChipProps {
  onPress(): void;
}

export default function FocusSoundChip({onPress}: FocusSoundChipProps) {
  const sound = useAppSelector(selectFocusSound);
  if (!sound) {
    return (
      <PillButton
        title="Add a focus sound"
        icon={Music}
        variant="secondary"
        size="chip"
        onPress={onPress}
      />
    );
  }
  return (
    <TapTarget
      label={`Focus sound, ${sound.title}`}
      style={styles.chip}
      onPress={onPress}>
      <Thumbnail artworkId={sound.artworkId} size={THUMBNAIL_SIZE} isRound />
      <Typography variant="label" numberOfLines={1} style={styles.title}>
        {sound.title}
      </Typography>
    </TapTarget>
  );
}

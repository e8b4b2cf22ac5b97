import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectIsPlaying} from '../../../../redux/selectors/playback';
import {togglePlayback} from '../../../../redux/thunks/playback';
import IconButton from '../../../UI/IconButton';

interface PlayPauseButtonProps {
  diameter?: number;
}

export default function PlayPauseButton({diameter}: PlayPauseButtonProps) {
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsPlaying);
  return (
    <IconButton
      label={isPlaying ? 'Pause' : 'Play'}
      icon={isPlaying ? Pause : Play}
      variant="primary"
      diameter={diameter}
      isFilled
      onPress={() => dispatch(togglePlayback())}
    />
  );
}

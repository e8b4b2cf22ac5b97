import {View} from 'react-native';
import routes from '../../../../constants/routes';
import {useOpenTab} from '../../../../hooks/useOpenTab';
import {useAppSelector} from '../../../../redux/hooks';
import {
  selectNowPlaying,
  selectPlaybackCaption,
} from '../../../../redux/selectors/playback';
import MediaRow from '../../../UI/MediaRow';
import PlayPauseButton from '../PlayPauseButton';
import styles from './styles';

export default function MiniPlayer() {
  const openTab = useOpenTab();
  const nowPlaying = useAppSelector(selectNowPlaying);
  const caption = useAppSelector(selectPlaybackCaption);
  if (!nowPlaying) {
    return null;
  }
  return (
    <View style={styles.player}>
      <MediaRow
        {...nowPlaying}
        caption={caption}
        label={`${caption}, ${nowPlaying.title}`}
        accessibilityHint="Opens the player"
        accessory={<PlayPauseButton />}
        onPress={() => openTab(routes.PLAY)}
      />
    </View>
  );
}

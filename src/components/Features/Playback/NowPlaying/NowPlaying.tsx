import {useNavigation} from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {View} from 'react-native';
import routes from '../../../../constants/routes';
import {useOpenTab} from '../../../../hooks/useOpenTab';
import {useAppSelector} from '../../../../redux/hooks';
import {selectPlaybackCaption} from '../../../../redux/selectors/playback';
import {fitTitleVariant, sizes} from '../../../../theme';
import IconButton from '../../../UI/IconButton';
import TapTarget from '../../../UI/TapTarget';
import Typography from '../../../UI/Typography';
import SleepTimerChip from '../../SleepTimer/SleepTimerChip';
import MasterVolume from '../MasterVolume';
import PlayPauseButton from '../PlayPauseButton';
import PulseRing from '../PulseRing';
import styles from './styles';

interface NowPlayingProps {
  title: string;
}

const SIDE_BUTTON_DIAMETER = 52;

export default function NowPlaying({title}: NowPlayingProps) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const caption = useAppSelector(selectPlaybackCaption);
  const openMixer = () => navigation.navigate(routes.MIXER);

  return (
    <View style={styles.container}>
      <TapTarget
        label={`${caption}, ${title}`}
        accessibilityHint="Opens the Mixer"
        onPress={openMixer}>
        <Typography variant="label" color="textSecondary" isCentered>
          {caption}
        </Typography>
        <Typography
          variant={fitTitleVariant(title, 'display')}
          isCentered
          numberOfLines={3}>
          {title}
        </Typography>
      </TapTarget>
      <View style={styles.controls}>
        <IconButton
          label="Open Mixer"
          icon={SlidersHorizontal}
          diameter={SIDE_BUTTON_DIAMETER}
          onPress={openMixer}
        />
        <PulseRing>
          <PlayPauseButton diameter={sizes.playButton} />
        </PulseRing>
        <IconButton
          label="Browse the Library"
          icon={LayoutGrid}
          diameter={SIDE_BUTTON_DIAMETER}
          onPress={() => openTab(routes.LIBRARY)}
        />
      </View>
      <MasterVolume />
      <SleepTimerChip />
    </View>
  );
}

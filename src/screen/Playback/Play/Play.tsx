import {useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import NextAlarmChip from '../../../components/Features/Alarms/NextAlarmChip';
import BlockAppsCard from '../../../components/Features/Blocking/BlockAppsCard';
import NowPlaying from '../../../components/Features/Playback/NowPlaying';
import SoundPrompt from '../../../components/Features/Playback/SoundPrompt';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import GradientFill from '../../../components/UI/GradientFill';
import IconButton from '../../../components/UI/IconButton';
import SceneImage from '../../../components/UI/SceneImage';
import routes from '../../../constants/routes';
import {useAppSelector} from '../../../redux/hooks';
import {selectNowPlaying} from '../../../redux/selectors/playback';
import {gradients, spacing} from '../../../theme';
import styles from './styles';

const FIRST_LAUNCH_ARTWORK_ID = 'ocean-waves';

export default function Play() {
  const navigation = useNavigation();
  const nowPlaying = useAppSelector(selectNowPlaying);
  // The scroll view reaches under the status bar, or it would clip the scrim on a short screen.
  const topInset = useSafeAreaInsets().top + spacing.small;

  const background = (
    <>
      <SceneImage
        artworkId={nowPlaying?.artworkId ?? FIRST_LAUNCH_ARTWORK_ID}
      />
      <View style={styles.statusBarScrim}>
        <GradientFill stops={gradients.statusBarScrim} />
      </View>
    </>
  );

  return (
    <ScreenFrame extendsToBottom background={background}>
      {/* The setting also applies to the sheets inside, whose first tap it would otherwise take. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={{marginTop: -topInset}}
        contentContainerStyle={[styles.content, {paddingTop: topInset}]}>
        <View style={styles.header}>
          <IconButton
            label="Settings"
            icon={Settings}
            variant="onArtwork"
            onPress={() => navigation.navigate(routes.SETTINGS)}
          />
          <NextAlarmChip />
        </View>
        <View style={styles.controls}>
          <View style={styles.controlsScrim}>
            <GradientFill stops={gradients.playerScrim} />
          </View>
          {nowPlaying ? (
            <NowPlaying title={nowPlaying.title} />
          ) : (
            <SoundPrompt />
          )}
          <BlockAppsCard />
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

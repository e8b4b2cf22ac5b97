import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {gradients} from '../../../../theme';
import GradientFill from '../../../UI/GradientFill';
import SceneImage from '../../../UI/SceneImage';
import styles from './styles';

interface MixerBackgroundProps {
  artworkId: string;
  /** Where the layers begin below the header. The scene has faded out by then. */
  contentOffset: number;
}

const HEADER_HEIGHT = 80;

export default function MixerBackground({
  artworkId,
  contentOffset,
}: MixerBackgroundProps) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <GradientFill stops={gradients.mixerBackground} />
      <View
        style={[
          styles.banner,
          {height: insets.top + HEADER_HEIGHT + contentOffset},
        ]}>
        <View style={styles.scene}>
          <SceneImage artworkId={artworkId} />
        </View>
        <GradientFill stops={gradients.mixerScrim} />
      </View>
    </>
  );
}

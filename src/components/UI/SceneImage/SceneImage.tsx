import {useState} from 'react';
import {Image, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {getArtwork} from '../../../assets/getArtwork';
import {motion} from '../../../theme/motion';
import styles from './styles';

interface SceneImageProps {
  artworkId: string;
}

/** Fills its parent, and cross-fades when `artworkId` changes. */
export default function SceneImage({artworkId}: SceneImageProps) {
  // The previous scene stays mounted beneath the one that fades in.
  const [scenes, setScenes] = useState([{artworkId, key: 0}]);
  const latestScene = scenes.at(-1);
  if (latestScene && latestScene.artworkId !== artworkId) {
    setScenes([latestScene, {artworkId, key: latestScene.key + 1}]);
  }

  return (
    <View aria-hidden style={styles.fill}>
      {scenes.map(scene => (
        <Animated.View
          key={scene.key}
          entering={scene.key > 0 ? motion.crossFade : undefined}
          style={styles.fill}>
          <Image
            source={getArtwork(scene.artworkId).scene}
            style={styles.fill}
          />
        </Animated.View>
      ))}
    </View>
  );
}

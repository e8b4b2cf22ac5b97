import {Image, type ImageStyle, type StyleProp} from 'react-native';
import {getArtwork} from '../../../assets/getArtwork';
import {sizes} from '../../../theme';
import styles from './styles';

interface ThumbnailProps {
  artworkId: string;
  size?: number;
  isRound?: boolean;
  isDimmed?: boolean;
  style?: StyleProp<ImageStyle>;
}

export default function Thumbnail({
  artworkId,
  size = sizes.thumbnail,
  isRound,
  isDimmed,
  style,
}: ThumbnailProps) {
  return (
    <Image
      aria-hidden
      source={getArtwork(artworkId).tile}
      style={[
        styles.image,
        {width: size, height: size},
        isRound && styles.round,
        isDimmed && styles.dimmed,
        style,
      ]}
    />
  );
}

import {Image, View} from 'react-native';
import {getArtwork} from '../../../assets/getArtwork';
import {gradients} from '../../../theme';
import GradientFill from '../GradientFill';
import type {MediaProps} from '../MediaRow/MediaRow';
import TapTarget from '../TapTarget';
import Typography from '../Typography';
import styles from './styles';

// Four lines must fit a tile of fixed height.
const MAX_FONT_SCALE = 1.3;

export default function MediaTile({
  title,
  caption,
  artworkId,
  isHighlighted,
  isDimmed,
  accessory,
  ...targetProps
}: MediaProps) {
  return (
    <View>
      <TapTarget
        label={`${title}, ${caption}`}
        style={styles.tile}
        {...targetProps}>
        <Image
          aria-hidden
          source={getArtwork(artworkId).tile}
          style={[styles.image, isDimmed && styles.dimmed]}
        />
        <View style={styles.texts}>
          <View style={styles.scrim}>
            <GradientFill stops={gradients.tileScrim} />
          </View>
          <Typography
            variant="bodyStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Typography>
          <Typography
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </Typography>
        </View>
        {isHighlighted && <View style={styles.highlight} />}
      </TapTarget>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

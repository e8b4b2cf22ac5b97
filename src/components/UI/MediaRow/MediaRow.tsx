import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';
import TapTarget from '../TapTarget';
import Thumbnail from '../Thumbnail';
import Typography from '../Typography';
import styles from './styles';

export interface MediaProps extends Omit<
  ComponentProps<typeof TapTarget>,
  'label' | 'children' | 'style'
> {
  title: string;
  caption: string;
  /** For screen readers. Defaults to the title and the caption. */
  label?: string;
  artworkId: string;
  isHighlighted?: boolean;
  isDimmed?: boolean;
  /** Outside the tap target, so that it can be a button of its own. */
  accessory?: ReactNode;
}

export default function MediaRow({
  title,
  caption,
  artworkId,
  isHighlighted,
  isDimmed,
  accessory,
  ...targetProps
}: MediaProps) {
  const restingColor = isDimmed ? 'textSecondary' : 'text';
  return (
    <View style={styles.row}>
      <TapTarget
        label={`${title}, ${caption}`}
        style={styles.target}
        {...targetProps}>
        <Thumbnail artworkId={artworkId} isDimmed={isDimmed} />
        <View style={styles.texts}>
          <Typography
            color={isHighlighted ? 'accent' : restingColor}
            numberOfLines={1}>
            {title}
          </Typography>
          <Typography variant="caption" color="textSecondary" numberOfLines={2}>
            {caption}
          </Typography>
        </View>
      </TapTarget>
      {accessory}
    </View>
  );
}

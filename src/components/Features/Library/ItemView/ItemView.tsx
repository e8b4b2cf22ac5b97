import type {LucideIcon} from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import {View} from 'react-native';
import type {PlaybackItem} from '../../../../domain/playback/playbackItem';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectViewMode} from '../../../../redux/selectors/library';
import {
  selectIsCurrentItem,
  selectIsPlaying,
} from '../../../../redux/selectors/playback';
import {soundTouched} from '../../../../redux/slice/playbackSlice';
import {playItem} from '../../../../redux/thunks/playback';
import {sizes, type ColorRole} from '../../../../theme';
import Icon from '../../../UI/Icon';
import MediaRow from '../../../UI/MediaRow';
import MediaTile from '../../../UI/MediaTile';
import TapTarget from '../../../UI/TapTarget';
import Typography from '../../../UI/Typography';
import styles from './styles';

/** The button at the end of a row or in the corner of a tile. */
export interface ItemAccessory {
  label: string;
  icon?: LucideIcon;
  text?: string;
  color?: ColorRole;
  onPress(): void;
}

interface ItemViewProps {
  item: PlaybackItem;
  title: string;
  caption: string;
  artworkId: string;
  isDimmed?: boolean;
  accessory: ItemAccessory;
  onOpenOptions(): void;
}

const OPTIONS_ACTIONS = [{name: 'longpress', label: 'Options'}];

/** A sound or a mix, as a row or a tile. */
export default function ItemView({
  item,
  accessory,
  onOpenOptions,
  ...mediaProps
}: ItemViewProps) {
  const dispatch = useAppDispatch();
  const isTile = useAppSelector(selectViewMode) === 'tile';
  const isCurrent = useAppSelector(state => selectIsCurrentItem(state, item));
  const isAudible = useAppSelector(
    state => selectIsCurrentItem(state, item) && selectIsPlaying(state),
  );
  const Media = isTile ? MediaTile : MediaRow;
  const icon = isAudible ? AudioLines : accessory.icon;
  const color = isAudible
    ? 'accent'
    : (accessory.color ?? (isTile ? 'text' : 'textSecondary'));

  const accessoryButton = (
    <TapTarget
      label={accessory.label}
      onPress={accessory.onPress}
      style={styles.accessory}>
      <View style={[styles.accessoryContent, isTile && styles.badge]}>
        {icon && (
          <Icon
            icon={icon}
            color={color}
            size={isTile ? sizes.iconSmall : sizes.icon}
          />
        )}
        {accessory.text && (
          <Typography
            variant="label"
            color={color}
            isTabular
            maxFontSizeMultiplier={1.4}
            style={styles.accessoryText}>
            {accessory.text}
          </Typography>
        )}
      </View>
    </TapTarget>
  );

  return (
    <Media
      {...mediaProps}
      isHighlighted={isCurrent}
      aria-selected={isCurrent}
      accessory={accessoryButton}
      accessibilityActions={OPTIONS_ACTIONS}
      onAccessibilityAction={onOpenOptions}
      onPressIn={() => item.type === 'sound' && dispatch(soundTouched(item.id))}
      onLongPress={onOpenOptions}
      onPress={() => dispatch(playItem(item))}
    />
  );
}

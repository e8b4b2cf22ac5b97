import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {memo} from 'react';
import {
  formatMixCaption,
  OFFLINE_CAPTION,
} from '../../../../domain/library/captions';
import {getArtworkSoundId} from '../../../../domain/mixes/mix';
import type {PlaybackItem} from '../../../../domain/playback/playbackItem';
import {useAppSelector} from '../../../../redux/hooks';
import {selectIsUnavailableOffline} from '../../../../redux/selectors/library';
import {selectMix} from '../../../../redux/selectors/mixes';
import ItemView from '../ItemView';

interface MixItemProps {
  mixId: string;
  onOpenOptions(item: PlaybackItem): void;
}

function MixItem({mixId, onOpenOptions}: MixItemProps) {
  const mix = useAppSelector(state => selectMix(state, mixId));
  const isUnavailable = useAppSelector(state =>
    mix?.layers.every(({soundId}) =>
      selectIsUnavailableOffline(state, soundId),
    ),
  );
  if (!mix) {
    return null;
  }
  const item: PlaybackItem = {type: 'mix', id: mixId};
  const openOptions = () => onOpenOptions(item);
  return (
    <ItemView
      item={item}
      title={mix.name}
      caption={isUnavailable ? OFFLINE_CAPTION : formatMixCaption(mix)}
      artworkId={getArtworkSoundId(mix.layers)}
      isDimmed={isUnavailable}
      accessory={{
        label: `Options for ${mix.name}`,
        icon: Ellipsis,
        onPress: openOptions,
      }}
      onOpenOptions={openOptions}
    />
  );
}

export default memo(MixItem);

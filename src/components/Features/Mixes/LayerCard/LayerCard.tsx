import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {View} from 'react-native';
import {OFFLINE_CAPTION} from '../../../../domain/library/captions';
import {getSound} from '../../../../domain/library/catalog';
import type {MixLayer} from '../../../../domain/mixes/mix';
import {useVolumeControl} from '../../../../hooks/useVolumeControl';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectAvailableSources,
  selectDownloadPercent,
  selectDownloadState,
  selectIsOffline,
} from '../../../../redux/selectors/downloads';
import {layerRemoved} from '../../../../redux/slice/playbackSlice';
import type {RootState} from '../../../../redux/store';
import {requestDownloads} from '../../../../redux/thunks/downloads';
import Card from '../../../UI/Card';
import IconButton from '../../../UI/IconButton';
import RangeSlider from '../../../UI/RangeSlider';
import TapTarget from '../../../UI/TapTarget';
import Thumbnail from '../../../UI/Thumbnail';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface LayerCardProps extends MixLayer {
  isRemovable: boolean;
}

/** Why the layer is silent, or null if it can play. */
function selectLayerNotice(state: RootState, soundId: string): string | null {
  if (selectAvailableSources(state).has(soundId)) {
    return null;
  }
  if (selectIsOffline(state)) {
    return OFFLINE_CAPTION;
  }
  switch (selectDownloadState(state, soundId)) {
    case 'queued':
      return 'Queued';
    case 'downloading':
      return `Downloading ${selectDownloadPercent(state, soundId)}%`;
    case 'failed':
      return 'Download failed · Retry';
    default:
      return 'Tap to download';
  }
}

function LayerCard({soundId, volume, isRemovable}: LayerCardProps) {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => selectLayerNotice(state, soundId));
  const {displayedVolume, sliderProps} = useVolumeControl(soundId, volume);
  const {title} = getSound(soundId);

  return (
    <Card style={styles.card}>
      <Thumbnail artworkId={soundId} isDimmed={notice !== null} />
      <View style={styles.body}>
        {notice === null ? (
          <>
            <View aria-hidden style={styles.labels}>
              <Typography numberOfLines={1} style={styles.title}>
                {title}
              </Typography>
              <Typography variant="caption" color="textSecondary" isTabular>
                {displayedVolume}
              </Typography>
            </View>
            <RangeSlider label={`${title} volume`} {...sliderProps} />
          </>
        ) : (
          <TapTarget
            label={`${title}, ${notice}`}
            onPress={() => dispatch(requestDownloads([soundId]))}
            style={styles.notice}>
            <Typography numberOfLines={1}>{title}</Typography>
            <Typography variant="caption" color="accent" isTabular>
              {notice}
            </Typography>
          </TapTarget>
        )}
      </View>
      <IconButton
        label={`Remove ${title}`}
        icon={X}
        variant="plain"
        isDisabled={!isRemovable}
        onPress={() => dispatch(layerRemoved(soundId))}
      />
    </Card>
  );
}

export default memo(LayerCard);

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {memo} from 'react';
import {
  formatSoundCaption,
  OFFLINE_CAPTION,
} from '../../../../domain/library/captions';
import {getSound} from '../../../../domain/library/catalog';
import type {PlaybackItem} from '../../../../domain/playback/playbackItem';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectDownloadPercent,
  selectDownloadState,
} from '../../../../redux/selectors/downloads';
import {selectIsUnavailableOffline} from '../../../../redux/selectors/library';
import {requestDownloads} from '../../../../redux/thunks/downloads';
import ItemView from '../ItemView';
import type {ItemAccessory} from '../ItemView/ItemView';

interface SoundItemProps {
  soundId: string;
  onOpenOptions(item: PlaybackItem): void;
}

function SoundItem({soundId, onOpenOptions}: SoundItemProps) {
  const dispatch = useAppDispatch();
  const downloadState = useAppSelector(state =>
    selectDownloadState(state, soundId),
  );
  const percent = useAppSelector(state =>
    selectDownloadPercent(state, soundId),
  );
  const isUnavailable = useAppSelector(state =>
    selectIsUnavailableOffline(state, soundId),
  );
  const sound = getSound(soundId);
  const {title} = sound;
  const item: PlaybackItem = {type: 'sound', id: soundId};
  const openOptions = () => onOpenOptions(item);
  const requestDownload = () => dispatch(requestDownloads([soundId]));

  function getStateAppearance(): {caption: string; accessory: ItemAccessory} {
    const caption = formatSoundCaption(sound);
    if (sound.bundled) {
      return {
        caption: `${caption} · Built in`,
        accessory: {
          label: `Options for ${title}`,
          icon: Ellipsis,
          onPress: openOptions,
        },
      };
    }
    if (isUnavailable) {
      return {
        caption: OFFLINE_CAPTION,
        accessory: {
          label: `Download ${title}`,
          icon: CloudOff,
          onPress: requestDownload,
        },
      };
    }
    switch (downloadState) {
      case 'none':
        return {
          caption,
          accessory: {
            label: `Download ${title}`,
            icon: CloudDownload,
            onPress: requestDownload,
          },
        };
      case 'queued':
        return {
          caption: 'Queued',
          accessory: {
            label: `Options for ${title}, queued`,
            icon: Clock,
            onPress: openOptions,
          },
        };
      case 'downloading':
        return {
          caption,
          accessory: {
            label: `Options for ${title}, downloading, ${percent} percent`,
            text: `${percent}%`,
            color: 'accent',
            onPress: openOptions,
          },
        };
      case 'failed':
        return {
          caption: 'Download failed',
          accessory: {
            label: `Retry downloading ${title}`,
            icon: RotateCw,
            text: 'Retry',
            color: 'destructive',
            onPress: requestDownload,
          },
        };
      case 'downloaded':
        return {
          caption,
          accessory: {
            label: `Options for ${title}, downloaded`,
            icon: CircleCheck,
            onPress: openOptions,
          },
        };
    }
  }

  return (
    <ItemView
      item={item}
      title={title}
      artworkId={soundId}
      isDimmed={isUnavailable}
      onOpenOptions={openOptions}
      {...getStateAppearance()}
    />
  );
}

export default memo(SoundItem);

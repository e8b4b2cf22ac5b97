import {useNavigation} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import routes from '../../../../constants/routes';
import {formatAlarmWarning} from '../../../../domain/alarms/alarmFormat';
import {isInProgress} from '../../../../domain/downloads/download';
import {formatFileSize} from '../../../../domain/downloads/format';
import {formatSoundCaption} from '../../../../domain/library/captions';
import {getSound} from '../../../../domain/library/catalog';
import {getLayerRefusal} from '../../../../domain/mixes/mix';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectAlarmNamesUsingSounds} from '../../../../redux/selectors/alarms';
import {selectDownloadState} from '../../../../redux/selectors/downloads';
import {selectSelection} from '../../../../redux/selectors/playback';
import {
  downloadCancelled,
  downloadsRemoved,
} from '../../../../redux/slice/downloadsSlice';
import {requestDownloads} from '../../../../redux/thunks/downloads';
import {addLayer} from '../../../../redux/thunks/playback';
import PillButton from '../../../UI/PillButton';
import Typography from '../../../UI/Typography';

interface SoundOptionsProps {
  soundId: string;
  onDone(): void;
}

export default function SoundOptions({soundId, onDone}: SoundOptionsProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const sound = getSound(soundId);
  const downloadState = useAppSelector(state =>
    selectDownloadState(state, soundId),
  );
  const layerRefusal = useAppSelector(state =>
    getLayerRefusal(selectSelection(state)?.layers ?? [], soundId),
  );
  const alarmWarning = useAppSelector(state =>
    formatAlarmWarning(selectAlarmNamesUsingSounds(state, [soundId])),
  );
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function addToMix() {
    onDone();
    dispatch(addLayer(soundId));
    navigation.navigate(routes.MIXER);
  }

  function requestDownload() {
    onDone();
    dispatch(requestDownloads([soundId]));
  }

  function cancelDownload() {
    onDone();
    dispatch(downloadCancelled(soundId));
  }

  function removeDownload() {
    onDone();
    dispatch(downloadsRemoved([soundId]));
  }

  if (isConfirmingRemoval) {
    return (
      <>
        <Typography variant="paragraph" color="textSecondary" isCentered>
          {alarmWarning}
        </Typography>
        <PillButton
          title="Remove download"
          variant="destructive"
          onPress={removeDownload}
        />
        <PillButton title="Keep download" variant="outline" onPress={onDone} />
      </>
    );
  }

  return (
    <>
      <Typography variant="caption" color="textSecondary" isCentered>
        {`${formatSoundCaption(sound)} · ${sound.bundled ? 'Built in' : formatFileSize(sound.sizeBytes)}`}
      </Typography>
      {!sound.bundled &&
        (downloadState === 'none' || downloadState === 'failed') && (
          <PillButton
            title="Download"
            icon={CloudDownload}
            onPress={requestDownload}
          />
        )}
      <PillButton
        title={layerRefusal ?? 'Add to mix'}
        icon={layerRefusal ? undefined : Plus}
        variant="secondary"
        isDisabled={layerRefusal !== null}
        onPress={addToMix}
      />
      {isInProgress(downloadState) && (
        <PillButton
          title="Cancel download"
          variant="destructive"
          onPress={cancelDownload}
        />
      )}
      {downloadState === 'downloaded' && (
        <PillButton
          title="Remove download"
          icon={Trash}
          variant="destructive"
          onPress={
            alarmWarning ? () => setIsConfirmingRemoval(true) : removeDownload
          }
        />
      )}
    </>
  );
}

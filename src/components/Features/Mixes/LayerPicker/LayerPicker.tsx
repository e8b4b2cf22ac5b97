import {
  formatSoundCaption,
  OFFLINE_CAPTION,
} from '../../../../domain/library/captions';
import {type Sound} from '../../../../domain/library/catalog';
import {createSoundSections} from '../../../../domain/library/categories';
import {getLayerRefusal, type MixLayer} from '../../../../domain/mixes/mix';
import {useAppSelector} from '../../../../redux/hooks';
import {
  selectAvailableSources,
  selectIsOffline,
} from '../../../../redux/selectors/downloads';
import ChoiceList from '../../../Modals/ChoiceList';

interface LayerPickerProps {
  layers: MixLayer[];
  onChoose(soundId: string): void;
}

export default function LayerPicker({layers, onChoose}: LayerPickerProps) {
  const sources = useAppSelector(selectAvailableSources);
  const isOffline = useAppSelector(selectIsOffline);

  function createChoice(sound: Sound) {
    const isAvailable = sources.has(sound.id);
    const refusal =
      getLayerRefusal(layers, sound.id) ??
      (isOffline && !isAvailable ? OFFLINE_CAPTION : null);
    const caption =
      formatSoundCaption(sound) + (isAvailable ? '' : ' · Will download');
    return {
      id: sound.id,
      title: sound.title,
      artworkId: sound.id,
      caption: refusal ?? caption,
      isDisabled: refusal !== null,
    };
  }

  return (
    <ChoiceList
      sections={createSoundSections(createChoice)}
      onChoose={({id}) => onChoose(id)}
    />
  );
}

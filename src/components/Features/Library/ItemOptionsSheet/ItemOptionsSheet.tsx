import {getSound} from '../../../../domain/library/catalog';
import type {PlaybackItem} from '../../../../domain/playback/playbackItem';
import {useAppSelector} from '../../../../redux/hooks';
import {selectMix} from '../../../../redux/selectors/mixes';
import Sheet from '../../../Modals/Sheet';
import MixOptions from '../MixOptions';
import SoundOptions from '../SoundOptions';

interface ItemOptionsSheetProps {
  item: PlaybackItem;
  isOpen: boolean;
  onClose(): void;
}

export default function ItemOptionsSheet({
  item,
  isOpen,
  onClose,
}: ItemOptionsSheetProps) {
  const mix = useAppSelector(state =>
    item.type === 'mix' ? selectMix(state, item.id) : undefined,
  );
  const sound = item.type === 'sound' ? getSound(item.id) : undefined;
  return (
    <Sheet
      isOpen={isOpen}
      title={sound?.title ?? mix?.name ?? ''}
      onClose={onClose}>
      {sound && <SoundOptions soundId={sound.id} onDone={onClose} />}
      {mix && <MixOptions mix={mix} onDone={onClose} />}
    </Sheet>
  );
}

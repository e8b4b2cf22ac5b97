import {getSound} from '../../../../domain/library/catalog';
import type {PlaybackItem} from '../../../../domain/playback/playbackItem';
import {useRetainedValue} from '../../../../hooks/useRetainedValue';
import {useAppSelector} from '../../../../redux/hooks';
import {selectMix} from '../../../../redux/selectors/mixes';
import Sheet from '../../../Modals/Sheet';
import MixOptions from '../MixOptions';
import SoundOptions from '../SoundOptions';

interface ItemOptionsSheetProps {
  /** Null closes the sheet. */
  item: PlaybackItem | null;
  onClose(): void;
}

export default function ItemOptionsSheet({
  item,
  onClose,
}: ItemOptionsSheetProps) {
  const shownItem = useRetainedValue(item);
  const mix = useAppSelector(state =>
    shownItem?.type === 'mix' ? selectMix(state, shownItem.id) : undefined,
  );
  const sound =
    shownItem?.type === 'sound' ? getSound(shownItem.id) : undefined;
  return (
    <Sheet
      isOpen={item !== null}
      title={sound?.title ?? mix?.name ?? ''}
      onClose={onClose}>
      {sound && <SoundOptions soundId={sound.id} onDone={onClose} />}
      {mix && <MixOptions mix={mix} onDone={onClose} />}
    </Sheet>
  );
}

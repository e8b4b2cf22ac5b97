import {useState} from 'react';
import {VOLUME_RANGE} from '../domain/mixes/mix';
import {useAppDispatch} from '../redux/hooks';
import {volumeChanged, volumeDragged} from '../redux/slice/playbackSlice';

/** `RangeSlider` props for a layer, or for the master volume if `soundId` is null. */
export function useVolumeControl(soundId: string | null, storedVolume: number) {
  const dispatch = useAppDispatch();
  const [draggedVolume, setDraggedVolume] = useState<number | null>(null);
  const displayedVolume = draggedVolume ?? storedVolume;

  const sliderProps = {
    value: storedVolume,
    valueText: `${displayedVolume} percent`,
    range: VOLUME_RANGE,
    accessibilityStep: 5,
    onDrag(volume: number) {
      dispatch(volumeDragged({soundId, volume}));
      setDraggedVolume(volume);
    },
    onChange(volume: number) {
      dispatch(volumeChanged({soundId, volume}));
      setDraggedVolume(null);
    },
  };
  return {displayedVolume, sliderProps};
}

import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH = 360;

/** True on small phones and with large text, where a row has no room for decoration. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}

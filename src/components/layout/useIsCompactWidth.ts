import {useWindowDimensions} from 'react-native';

const COMPACT_WIDTH = 350;

/** True on a narrow phone, and on any phone whose text is enlarged to the same effect. */
export function useIsCompactWidth(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}

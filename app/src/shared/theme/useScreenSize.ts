import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 700;

export function useScreenSize(): { isNarrow: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < NARROW_WIDTH, isShort: height < SHORT_HEIGHT };
}

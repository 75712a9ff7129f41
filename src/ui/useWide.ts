import { useWindowDimensions } from 'react-native';
import { size } from './tokens';

/** Whether there is room for two columns. */
export function useWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}

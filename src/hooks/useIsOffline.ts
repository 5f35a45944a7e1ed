import { selectIsOffline } from '../shared/redux/connectionSlice';
import { useAppSelector } from '../shared/redux/hooks';

/** While this is true every action is disabled, and nothing is queued. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}

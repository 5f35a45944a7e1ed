import { useEffect, useReducer } from 'react';
import { selectClockOffsetMs } from '../shared/redux/connectionSlice';
import { useAppSelector } from '../shared/redux/hooks';

/** Returns the server's time in milliseconds, and re-renders every `intervalMs`. Call it in a leaf component. */
export function useServerTime(intervalMs: number): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Date.now() + clockOffsetMs;
}

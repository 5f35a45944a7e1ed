import { act } from '@testing-library/react-native';

/** Advances the fake timers in steps, because each preloaded tab sets the next one's timer in an effect. */
export async function advanceSeconds(seconds: number): Promise<void> {
  for (let step = 0; step < seconds * 4; step++) {
    await act(() => jest.advanceTimersByTimeAsync(250));
  }
}

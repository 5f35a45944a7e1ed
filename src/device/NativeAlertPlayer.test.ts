import Sound from 'react-native-sound';
import { NativeAlertPlayer } from './NativeAlertPlayer';

const mockSound = {
  setNumberOfLoops: jest.fn().mockReturnThis(),
  play: jest.fn(),
  stop: jest.fn(),
};

jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(() => mockSound),
    { setCategory: jest.fn(), MAIN_BUNDLE: '/bundle' },
  ),
);

function finishLoading(error: Error | null = null): void {
  jest.mocked(Sound).mock.lastCall![2]!(error, {});
}

beforeEach(() => jest.clearAllMocks());

test('on iOS it plays through the silent switch', () => {
  new NativeAlertPlayer().playOnce();

  expect(Sound.setCategory).toHaveBeenCalledWith('Playback', false);
});

test('a loop that is requested before the sound has loaded starts afterwards', async () => {
  const request = new NativeAlertPlayer().setLooping(true);
  expect(mockSound.play).not.toHaveBeenCalled();

  finishLoading();
  await request;

  expect(mockSound.setNumberOfLoops).toHaveBeenCalledWith(-1);
  expect(mockSound.play).toHaveBeenCalledTimes(1);
});

test('playOnce does not end a running loop', async () => {
  const player = new NativeAlertPlayer();
  finishLoading();
  await player.setLooping(true);

  await player.playOnce();

  expect(mockSound.setNumberOfLoops.mock.calls).toEqual([[-1]]);
});

test('ending the loop stops the sound', async () => {
  const player = new NativeAlertPlayer();
  finishLoading();

  await player.setLooping(false);

  expect(mockSound.stop).toHaveBeenCalled();
});

test('playOnce reports a sound that failed to load', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const player = new NativeAlertPlayer();

  finishLoading(new Error('resource not found'));

  expect(await player.playOnce()).toBe(false);
});

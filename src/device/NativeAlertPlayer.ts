import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { AlertPlayer } from '../shared/services/AlertPlayer';

const LOOP_FOREVER = -1;

function loadSound(): Promise<Sound | null> {
  if (Platform.OS === 'android') {
    Sound.setCategory('Alarm', true);
  } else {
    // The library's mixWithOthers adds a Bluetooth option that iOS does not allow with Playback.
    Sound.setCategory('Playback', false);
  }
  return new Promise(resolve => {
    const sound: Sound = new Sound(
      'order_alert.wav',
      Sound.MAIN_BUNDLE,
      error => {
        if (error) {
          console.warn('order_alert.wav could not be loaded', error);
        }
        resolve(error ? null : sound);
      },
    );
  });
}

export class NativeAlertPlayer implements AlertPlayer {
  private readonly loadedSound = loadSound();
  private isLooping = false;

  async setLooping(isLooping: boolean): Promise<void> {
    this.isLooping = isLooping;
    const sound = await this.loadedSound;
    if (isLooping) {
      sound?.setNumberOfLoops(LOOP_FOREVER).play();
    } else {
      sound?.stop();
    }
  }

  async playOnce(): Promise<boolean> {
    const sound = await this.loadedSound;
    if (!this.isLooping) {
      sound?.setNumberOfLoops(0).play();
    }
    return sound !== null;
  }
}

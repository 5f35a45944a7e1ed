import type { AlertPlayer } from '../../src/shared/services/AlertPlayer';

/** Records what would be heard. The preview passes an `audio` element, which also makes it audible. */
export class FakeAlertPlayer implements AlertPlayer {
  isLooping = false;
  playCount = 0;
  audio?: HTMLAudioElement;

  setLooping(isLooping: boolean): void {
    this.isLooping = isLooping;
    if (isLooping) {
      this.playAudio();
    } else {
      this.audio?.pause();
    }
  }

  async playOnce(): Promise<boolean> {
    if (!this.isLooping) {
      this.playCount += 1;
      this.playAudio();
    }
    return true;
  }

  private playAudio(): void {
    if (this.audio) {
      this.audio.loop = this.isLooping;
      this.audio.currentTime = 0;
      // A browser refuses to play before the first click on the page.
      this.audio
        .play()
        .catch(error => console.warn('The alert sound was not played', error));
    }
  }
}

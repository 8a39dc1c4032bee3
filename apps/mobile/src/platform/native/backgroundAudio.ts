import { Platform } from 'react-native';
import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';

type BackgroundAudioOptions = { title: string; onInterruptionEnd: () => void };

/** A player whose finish tone is still sounding can overlap with the next one. */
let foregroundServiceUserCount = 0;

/** The notification starts the foreground service without which Android blocks background audio. */
function acquireOnAndroid({ title }: BackgroundAudioOptions): () => void {
  foregroundServiceUserCount += 1;
  void PlaybackNotificationManager.show({ title, artist: 'Workout timer', state: 'playing' });
  return () => {
    foregroundServiceUserCount -= 1;
    if (foregroundServiceUserCount === 0) {
      void PlaybackNotificationManager.hide();
    }
  };
}

function acquireOnIos({ onInterruptionEnd }: BackgroundAudioOptions): () => void {
  // The library's default session stops the member's music.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  // On Android this call would take audio focus, which also stops the music.
  AudioManager.observeAudioInterruptions(true);
  const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'ended') {
      onInterruptionEnd();
    }
  });
  return () => subscription.remove();
}

/** Lets audio mix with music and continue while the screen is locked. Returns its release function. */
export function acquireBackgroundAudio(options: BackgroundAudioOptions): () => void {
  return Platform.OS === 'android' ? acquireOnAndroid(options) : acquireOnIos(options);
}

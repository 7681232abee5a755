import { AudioModule, AudioQuality, IOSOutputFormat, setAudioModeAsync } from 'expo-audio';
import type { AudioRecorder, RecordingOptions } from 'expo-audio';
import { Platform } from 'react-native';
import type { Recorder, Recording, RecordingListener } from '../../ports/recorder';

const POLL_MS = 100;

const options: RecordingOptions = {
  // iOS picks ADTS by this extension.
  extension: '.aac',
  directory: 'document',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

// A field that is left out goes back to its default.
const allowRecording = (allowsRecording: boolean) =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
    allowsRecording,
  });

function follow(native: AudioRecorder, listener: RecordingListener, release: () => Promise<void>): Recording {
  let isPaused = false;
  const ending = native.addListener(
    'recordingStatusUpdate',
    ({ isFinished }) => isFinished && listener.onInterrupted(),
  );
  const poll = setInterval(() => {
    // No event tells of a call. iOS halts the recorder for one, and afterwards starts it even if it had been paused.
    if (native.isRecording === isPaused) return listener.onInterrupted();
    if (isPaused) return;
    const { durationMillis, metering = -Infinity } = native.getStatus();
    listener.onProgress(durationMillis / 1000, metering);
  }, POLL_MS);

  return {
    path: String(native.uri).split('/').slice(-2).join('/'),
    async setPaused(shouldPause) {
      // Android throws when told what it is already doing.
      if (shouldPause === isPaused) return;
      if (shouldPause) native.pause();
      else native.record();
      isPaused = shouldPause;
    },
    stop() {
      clearInterval(poll);
      ending.remove();
      return native.stop().finally(release);
    },
  };
}

export const recorder: Recorder = {
  async start(listener) {
    // `useAudioRecorder` would release it with its screen, before the memo is saved.
    const native = new AudioModule.AudioRecorder({
      ...options,
      ...(Platform.OS === 'ios' ? options.ios : options.android),
    });
    function release() {
      native.release();
      return allowRecording(false);
    }
    try {
      await allowRecording(true);
      await native.prepareToRecordAsync(options);
      native.record();
      // During a call, iOS fails without a word.
      if (!native.isRecording) throw new Error('The microphone is in use');
      return follow(native, listener, release);
    } catch (error) {
      await release();
      throw error;
    }
  },
};

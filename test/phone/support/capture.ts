import { expoModules } from './nativeModules';
import { isAndroid } from './phone';

/** The newest native recorder, and whether a call holds the microphone. */
export const microphone = { recorder: null, isInCall: false };

const { ExpoAudio } = expoModules;

ExpoAudio.setAudioModeAsync = jest.fn(async () => {});

ExpoAudio.AudioRecorder = class extends globalThis.expo.SharedObject {
  isRecording = false;
  status = { durationMillis: 0 };
  release = jest.fn();

  constructor(options) {
    super();
    this.madeWith = options;
    microphone.recorder = this;
  }
  async prepareToRecordAsync(options) {
    this.preparedWith = options;
    this.uri = `file:///app/documents/${isAndroid ? 'Audio' : 'ExpoAudio'}/recording-1${options.extension}`;
  }
  record() {
    if (!isAndroid && !ExpoAudio.setAudioModeAsync.mock.lastCall[0].allowsRecording) throw new Error('Not allowed');
    if (isAndroid && (this.isRecording || microphone.isInCall)) throw new Error('IllegalStateException');
    this.isRecording = !microphone.isInCall;
  }
  pause() {
    this.isRecording = false;
  }
  async stop() {
    this.isRecording = false;
    this.emit('recordingStatusUpdate', { isFinished: true });
  }
  getStatus() {
    return this.status;
  }
};

import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { createRef } from 'react';
import { createCapturePorts } from '../../src/native/capturePorts';
import { microphone } from './support/capture';
import { expoModules } from './support/nativeModules';
import { isAndroid, settle } from './support/phone';

const { Viewfinder, recorder, findLeftovers } = createCapturePorts();

function writeTo(...place) {
  const file = new File(...place);
  file.create({ intermediates: true });
  return file.uri;
}

describe('the recorder', () => {
  const listener = { onProgress: jest.fn(), onInterrupted: jest.fn() };
  afterEach(() => {
    jest.clearAllTimers();
    microphone.isInCall = false;
  });

  test('writes metered ADTS where the next launch looks for it', async () => {
    const { path } = await recorder.start(listener);
    const format = isAndroid ? { outputFormat: 'aac_adts', audioEncoder: 'aac' } : { outputFormat: 'aac ' };
    const options = { extension: '.aac', directory: 'document', isMeteringEnabled: true, ...format };
    expect(microphone.recorder).toMatchObject({ madeWith: options, preparedWith: options, isRecording: true });
    writeTo(Paths.document, path);
    expect(await findLeftovers()).toContain(path);

    microphone.recorder.status = { durationMillis: 1_500, metering: -20 };
    await settle(100);
    expect(listener.onProgress.mock.calls).toEqual([[1.5, -20]]);
  });

  test('takes neither a pause nor a stop for an interruption, and leaves music able to play', async () => {
    const recording = await recorder.start(listener);
    for (const isPaused of [true, false, false]) {
      await recording.setPaused(isPaused);
      await settle(100);
      expect(microphone.recorder.isRecording).toBe(!isPaused);
    }
    await recording.stop();
    await settle(100);
    expect(listener.onInterrupted).not.toHaveBeenCalled();
    expect(microphone.recorder.release).toHaveBeenCalled();
    const [mode] = expoModules.ExpoAudio.setAudioModeAsync.mock.lastCall;
    expect(mode).toMatchObject({ shouldPlayInBackground: true, playsInSilentMode: true });
    expect(mode.allowsRecording).toBeFalsy();
  });

  test.each([
    ['a call halts it', false, (native) => native.pause()],
    ['the system starts it again during a pause', true, (native) => native.record()],
    ['the media server crashes', false, (native) => native.emit('recordingStatusUpdate', { isFinished: true })],
  ])('tells when %s', async (_, isPaused, interrupt) => {
    await (await recorder.start(listener)).setPaused(isPaused);
    interrupt(microphone.recorder);
    await settle(100);
    expect(listener.onInterrupted).toHaveBeenCalled();
  });

  test('refuses to start during a call', async () => {
    microphone.isInCall = true;
    await expect(recorder.start(listener)).rejects.toThrow();
    expect(microphone.recorder.release).toHaveBeenCalled();
  });
});

describe('the camera', () => {
  function open(settings) {
    const ref = createRef();
    render(<Viewfinder ref={ref} mode="photo" facing="back" flash="on" hasSound={false} {...settings} />);
    return ref.current;
  }

  const cached = (name) => writeTo(Paths.cache, 'Camera', name);

  test('rescues a clip that a kill left in the cache', async () => {
    cached('left.mov');
    expect(await findLeftovers()).toContain('Shots/left.mov');
  });

  test('moves a photo out of the cache', async () => {
    const uri = cached('one.jpg');
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri, width: 3, height: 4 });
    const { path, ...size } = await open({ facing: 'front' }).takePhoto();

    expect(screen.toJSON().props).toMatchObject({
      mode: 'picture',
      facing: 'front',
      flashMode: 'screen',
      enableTorch: false,
    });
    expect(size).toEqual({ width: 3, height: 4 });
    expect([new File(Paths.document, path).exists, new File(uri).exists]).toEqual([true, false]);
  });

  test('films H.264, and stops again when the first stop came too early', async () => {
    let finish;
    const record = jest
      .spyOn(CameraView.prototype, 'recordAsync')
      .mockReturnValue(new Promise((resolve) => (finish = resolve)));
    const stopRecording = jest
      .spyOn(CameraView.prototype, 'stopRecording')
      .mockImplementationOnce(() => {})
      .mockImplementation(() => finish({ uri: cached('two.mov') }));
    const filming = new AbortController();
    const clip = open({ mode: 'video' }).film(filming.signal);
    await settle(1_000);
    expect(stopRecording).not.toHaveBeenCalled();
    filming.abort();
    await settle(1_000);

    expect(screen.toJSON().props).toMatchObject({ mode: 'video', mute: true, enableTorch: true });
    expect(record).toHaveBeenCalledWith({ codec: 'avc1' });
    expect(stopRecording).toHaveBeenCalledTimes(2);
    expect(new File(Paths.document, (await clip).path).exists).toBe(true);
  });
});

import { phone } from './phone';

const methods = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn(async () => {})]));
const emitter = () => methods('addListener', 'removeListeners');

/** Fakes of the native side alone, so that each library's own JavaScript runs. */
export const reactNativeModules = {
  TcpSockets: { ...emitter(), ...methods('listen', 'close', 'startTLS', 'connect', 'setNoDelay', 'write', 'destroy') },
  QuickBase64: {
    base64FromArrayBuffer: (bytes) => Buffer.from(bytes).toString('base64'),
    base64ToArrayBuffer: (text) => Uint8Array.from(Buffer.from(text, 'base64')).buffer,
  },
  UdpSockets: {
    createSocket: jest.fn(),
    bind: jest.fn((id, port, address, options, done) => done(null, { address, port })),
    send: jest.fn((id, base64, port, address, done) => done()),
    close: jest.fn((id, done) => done()),
  },
  RNZeroconf: { ...methods('scan', 'stop'), checkLocalNetworkAccess: jest.fn(async () => phone.localNetwork) },
  RNCNetInfo: {
    ...emitter(),
    configure: jest.fn(),
    // The default network is cellular, as on a Wi-Fi without internet.
    getCurrentState: async (type = 'cellular') => ({
      type,
      isConnected: true,
      details: type === 'wifi' ? { ipAddress: phone.wifiAddress } : {},
    }),
  },
  RNBackgroundActions: { ...emitter(), ...methods('start', 'stop', 'updateNotification') },
  RNCWebViewModule: methods('shouldStartLoadWithLockIdentifier'),
};

const permission = (key, name = '') => ({
  [`get${name}PermissionsAsync`]: jest.fn(async () => phone.answers[key] ?? { granted: false }),
  [`request${name}PermissionsAsync`]: jest.fn(async () => (phone.answers[key] = phone.nextAnswer)),
});

/** Gives the body for each of expo/fetch's requests. */
export const answerRequest = jest.fn(() => Promise.reject(new Error('Could not connect')));

const { SharedObject } = globalThis.expo;

class NativeResponse extends SharedObject {
  get status() {
    return 200;
  }
  get _rawHeaders() {
    return [];
  }
  async startStreaming() {
    return Uint8Array.from(Buffer.from(this.received));
  }
  cancelStreaming() {}
}

class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }
  async start(...request) {
    this.response.received = await answerRequest(...request);
  }
  cancel() {}
}

export const expoModules = {
  ExpoFetchModule: { NativeRequest, NativeResponse },
  ExpoNetwork: { getIpAddressAsync: async () => phone.lastInterfaceAddress },
  ExpoKeepAwake: methods('activate', 'deactivate'),
  ExpoCamera: permission('camera', 'Camera'),
  ExpoAudio: {
    ...permission('microphone', 'Recording'),
    AudioPlayer: class {
      replace() {}
    },
    AudioRecorder: class {
      prepareToRecordAsync() {}
    },
  },
  ExpoMediaLibraryNext: {
    ...permission('library'),
    Query: class {
      exeForMetadata() {}
    },
    Asset: class {
      getUri() {}
    },
    Album: class {
      getAssets() {}
    },
  },
};

// Stands in for the native half of react-native-audio-api, so that its JavaScript runs unchanged.
// Import it before that library. The names and results are those of its native source.
import { NativeModules } from 'react-native';

const listeners = new Map();
let lastSubscriptionId = 0;

const nativeAudio = {
  /** The latest context. */
  context: null,
  /** Replace it to delay or refuse the start of the audio driver. */
  startDriver: async () => {},
  listAudibleSources: () =>
    nativeAudio.context.sources.filter(({ isConnected, buffer }) => isConnected && buffer),
  endSource: (source) => listeners.get(source.onEnded).listener({}),
  endInterruption: () =>
    [...listeners.values()]
      .filter(({ eventName }) => eventName === 'interruption')
      .forEach(({ listener }) => listener({ type: 'ended', shouldResume: true })),
};

function createSource() {
  const parameter = { checkCurveExclusion: () => ({ status: 'success' }), setValueAtTime() {} };
  const source = {
    detune: parameter,
    playbackRate: parameter,
    setBuffer: (buffer) => (source.buffer = buffer),
    connect: () => (source.isConnected = true),
    disconnect: () => (source.isConnected = false),
    start: (startSec) => (source.startSec = startSec),
  };
  nativeAudio.context.sources.push(source);
  return source;
}

function createAudioContext(sampleRate) {
  const context = {
    sampleRate,
    state: 'suspended',
    currentTime: 0,
    destination: {},
    sources: [],
    createBufferSource: createSource,
    resume: () => nativeAudio.startDriver().then(() => (context.state = 'running')),
    suspend: async () => (context.state = 'suspended'),
    close: async () => (context.state = 'closed'),
  };
  nativeAudio.context = context;
  return context;
}

NativeModules.AudioAPIModule = {
  nativeAudio,
  getDevicePreferredSampleRate: () => 8000,
  setAudioSessionOptions: jest.fn(),
  observeAudioInterruptions() {},
  install: () =>
    Object.assign(globalThis, {
      createAudioContext,
      createAudioBuffer: (numberOfChannels, length, sampleRate) => ({
        numberOfChannels,
        length,
        duration: length / sampleRate,
        copyToChannel() {},
      }),
      AudioEventEmitter: {
        addAudioEventListener(eventName, listener) {
          lastSubscriptionId += 1;
          listeners.set(String(lastSubscriptionId), { eventName, listener });
          return String(lastSubscriptionId);
        },
        removeAudioEventListener: (_eventName, subscriptionId) => listeners.delete(subscriptionId),
      },
    }),
};

beforeEach(() => {
  listeners.clear();
  nativeAudio.startDriver = async () => {};
});

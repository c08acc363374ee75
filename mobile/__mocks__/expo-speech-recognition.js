const { EventEmitter } = require("node:events");

const emitter = new EventEmitter();

// The library ships no mock. This one has the native module's shape, and tests raise its events with `emit`.
exports.ExpoSpeechRecognitionModule = {
  isRecognitionAvailable: () => true,
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  setAudioSessionActiveIOS: jest.fn(),
  start: jest.fn(),
  stop: () => emitter.emit("end", null),
  abort: () => emitter.emit("end", null),
  emit: (eventName, event) => emitter.emit(eventName, event),
  addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },
};

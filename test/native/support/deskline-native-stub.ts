const listenersByName = new Map();

/** A stub of the local Expo module. */
export const DesklineNative = {
  addListener(name, listener) {
    listenersByName.set(name, listener);
    return { remove: () => listenersByName.delete(name) };
  },
  setScreenBehavior: jest.fn(),
  setCallAudioEnabled: jest.fn(),
  setVoipPushEnabled: jest.fn(),
  setCallPreferences: jest.fn(),
  startCallService: jest.fn(),
  canDrawOverlays: jest.fn(),
  openOverlaySettings: jest.fn(),
  sendWatchMessage: jest.fn(),
};

export function emitNativeEvent(name, body) {
  return listenersByName.get(name)({ body });
}

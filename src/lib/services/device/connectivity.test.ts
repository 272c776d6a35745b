import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createDeviceConnectivity } from './connectivity';

function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

function subscribeToConnectivity() {
  const connectivity = createDeviceConnectivity();
  const listener = jest.fn();
  return { connectivity, listener, unsubscribe: connectivity.subscribe(listener) };
}

// The preset replaces only the native module, so NetInfo's own reachability check is under test.
beforeEach(() => {
  NativeModules.RNCNetInfo.getCurrentState.mockReturnValue(new Promise(() => {}));
  global.fetch = jest.fn(() => new Promise(() => {}));
});

test('it is online before the system has answered', () => {
  expect(subscribeToConnectivity().connectivity.isOnline()).toBe(true);
});

test.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: null }, true],
  [{ type: 'wifi', isConnected: true }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
])('the native state %j gives isOnline %s', (state, expected) => {
  const { connectivity, listener } = subscribeToConnectivity();

  emitNativeState(state);

  expect(listener).toHaveBeenCalled();
  expect(connectivity.isOnline()).toBe(expected);
});

test('unknown reachability causes no request to the default reachability URL', () => {
  const { listener } = subscribeToConnectivity();

  emitNativeState({ type: 'cellular', isConnected: true });

  expect(listener).toHaveBeenCalled();
  expect(global.fetch).not.toHaveBeenCalled();
});

test('an unsubscribed listener is not called', () => {
  const { listener, unsubscribe } = subscribeToConnectivity();

  unsubscribe();
  emitNativeState({ type: 'none', isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});

import NetInfo from '@react-native-community/netinfo';
import type {
  NetInfoChangeHandler,
  NetInfoState,
} from '@react-native-community/netinfo';
import { createConnectivity } from 'src/adapters/connectivity';

const mockListeners = new Set<NetInfoChangeHandler>();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(() => mockListeners.clear()),
  addEventListener(listener: NetInfoChangeHandler) {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
}));

function emitState(isConnected: boolean | null) {
  const state = { isConnected, isInternetReachable: false } as NetInfoState;
  mockListeners.forEach(listener => listener(state));
}

it('disables the reachability probe', () => {
  createConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

it('counts as connected before the first event', () => {
  expect(createConnectivity().isConnected()).toBe(true);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps a native isConnected of %s to %s', (isConnected, expected) => {
  const connectivity = createConnectivity();

  emitState(isConnected);

  expect(connectivity.isConnected()).toBe(expected);
});

it('notifies a listener until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribe(listener);

  emitState(false);
  unsubscribe();
  emitState(true);

  expect(listener.mock.calls).toEqual([[false]]);
});

it('updates isConnected before it notifies a listener', () => {
  const connectivity = createConnectivity();
  const values: boolean[] = [];
  connectivity.subscribe(() => values.push(connectivity.isConnected()));

  emitState(false);

  expect(values).toEqual([false]);
});

import { AppState } from 'react-native';
import { createAppState } from 'src/adapters/appState';

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => jest.clearAllMocks());

it.each([
  ['active', true],
  ['inactive', true],
  ['unknown', true],
  ['background', false],
] as const)('maps the state %s to isForeground %s', (status, expected) => {
  AppState.currentState = status;

  expect(createAppState().isForeground()).toBe(expected);
});

it.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'active'],
    [false, true],
  ],
] as const)('reports the states %j as the changes %j', (statuses, expected) => {
  AppState.currentState = 'active';
  const changes: boolean[] = [];
  createAppState().subscribe(isForeground => changes.push(isForeground));
  const [, emitStatus] = addEventListener.mock.calls[0];

  statuses.forEach(status => emitStatus(status));

  expect(changes).toEqual(expected);
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createAppState().subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 24, left: 0 },
};
const CONTROL_ROLES = /^(button|checkbox|menuitem|radio|switch)$/;
// React commits when an `act` scope ends, and a commit's effects can start more timers.
const FLUSH_STEP_COUNT = 4;
const FLUSH_STEP_MS = 100;

const backListeners = new Set();

afterEach(() => jest.useRealTimers());

/** A phone cannot render text outside a Text element; the test renderer can. */
function assertNoBareText(nodes, parentType) {
  for (const node of [nodes ?? []].flat()) {
    if (typeof node !== 'string') {
      assertNoBareText(node.children, node.type);
    } else if (parentType !== 'Text') {
      throw new Error(
        `Text must be inside a Text element: text="${node}", parentType=${parentType}`,
      );
    }
  }
}

/** Runs `change`, then the jobs, animations and renders that it starts. */
export async function applyChange(change) {
  await act(async () => {
    change();
  });
  await flushUpdates();
}

async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
    assertNoBareText(screen.toJSON());
  }
}

/** Renders the real App under Jest's fake timers. */
export async function renderApp(context) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
  // Reanimated needs a native view tag to follow the scroll offset.
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App context={context} />
    </SafeAreaProvider>,
  );
  await flushUpdates();
}

/** Of controls with the same name it returns the last, which is a dialog's when one is open. */
export function getControl(name) {
  return screen.getAllByRole(CONTROL_ROLES, { name }).at(-1);
}

export function queryControl(name) {
  return screen.queryByRole(CONTROL_ROLES, { name });
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

/** Taps each named control in turn. */
export async function tapControls(...names) {
  for (const name of names) {
    await fireViewEvent(getControl(name), 'press');
  }
}

/** Both taps arrive before React renders the result of the first. */
export function doubleTapControl(name) {
  const control = getControl(name);
  return applyChange(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function fireViewEvent(element, eventName, ...parameters) {
  return applyChange(() => fireEvent(element, eventName, ...parameters));
}

export function getInput(label) {
  return screen
    .getAllByLabelText(label)
    .find(element => element.type === 'TextInput');
}

export function typeText(label, text) {
  return fireViewEvent(getInput(label), 'changeText', text);
}

/** Calls the newest listener first and stops at the one that handles the press, as Android does. */
export function pressHardwareBack() {
  return applyChange(() =>
    Array.from(backListeners)
      .reverse()
      .some(listener => listener()),
  );
}

/** Advances both the phone's clock and Jest's timers. */
export async function advanceTime({ services }, durationMs) {
  await act(() =>
    Promise.all([
      services.clock.advanceTime(durationMs),
      jest.advanceTimersByTimeAsync(durationMs),
    ]),
  );
  await flushUpdates();
}

export function setForeground({ services }, isForeground) {
  return applyChange(() => services.appState.setForeground(isForeground));
}

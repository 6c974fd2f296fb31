import { format } from 'node:util';

// react-native-sortables passes dependency arrays to Reanimated's hooks, which ignore them on a phone.
const SORTABLES_WARNING =
  '[Reanimated] Dependencies should only be used on the web';

// Fails each test that logs a warning or an error. A test that expects one spies on the method.
const messages: string[] = [];

function recordMessage(...values: unknown[]): void {
  const message = format(...values);
  if (!message.startsWith(SORTABLES_WARNING)) {
    messages.push(message);
  }
}

console.warn = recordMessage;
console.error = recordMessage;

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output !== '') {
    throw new Error(`Unexpected console output:\n${output}`);
  }
});

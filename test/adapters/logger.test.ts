import { createLogger } from 'src/adapters/logger';

it('writes the message and the error to the console', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  createLogger().logError('Stamping failed', new Error('Out of memory'));

  expect(consoleError).toHaveBeenCalledWith(
    'Stamping failed',
    new Error('Out of memory'),
  );
});

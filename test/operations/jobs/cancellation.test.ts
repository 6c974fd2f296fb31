import {
  rejectOnAbort,
  throwIfAborted,
} from 'src/operations/jobs/cancellation';
import { CancelledError } from 'src/types';

describe('throwIfAborted', () => {
  it('throws for an aborted signal', () => {
    expect(() => throwIfAborted(AbortSignal.abort())).toThrow(CancelledError);
  });

  it.each([
    ['no signal', undefined],
    ['a signal that is not aborted', new AbortController().signal],
  ])('returns for %s', (_name, signal) => {
    expect(() => throwIfAborted(signal)).not.toThrow();
  });
});

it('rejectOnAbort rejects when the signal is aborted', async () => {
  const controller = new AbortController();
  const rejection = rejectOnAbort(controller.signal);

  controller.abort();

  await expect(rejection).rejects.toThrow(CancelledError);
});

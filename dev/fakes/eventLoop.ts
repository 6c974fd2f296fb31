/** Resolves in a later task, as a call to a native module does, so that the UI can paint in between. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

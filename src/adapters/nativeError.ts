/** React Native copies the code of a native rejection to the error's `code` property. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

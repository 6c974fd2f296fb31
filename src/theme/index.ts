export * from './colors';
export * from './illustrations';
export * from './libraryThemes';
export * from './metrics';
export * from './typography';
export * from './useColors';

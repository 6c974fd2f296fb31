export * from './dateTime';
export * from './fileSize';
export * from './position';
export * from './text';

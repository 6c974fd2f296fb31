export * from './dateTime';
export * from './position';
export * from './text';

export * from './adapters';
export type * from './notifier';

export * from './adapters';
export type * from './map-surface';
export type * from './notifier';

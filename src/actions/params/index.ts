export * from './choice-params';
export * from './condition-params';
export * from './define-param';
export * from './number-params';
export * from './row-params';
export * from './text-params';
export * from './time-params';
export * from './value-params';

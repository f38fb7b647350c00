export * from './permissions';
export * from './plan';
export * from './ranking';
export * from './search';

export * from './api';
export * from './built';
export * from './client';
export * from './machine';
export * from './postgres';
export * from './process';

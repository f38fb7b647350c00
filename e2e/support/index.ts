export { befriend } from '@ideas/api/testing';
export { expect } from '@playwright/test';
export { test } from './fixtures';
export { expectAccessible, photograph, shown } from './looking';
export { button, openTab, signInAs } from './steps';

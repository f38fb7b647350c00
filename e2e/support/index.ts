export { expect } from '@playwright/test';
export { test } from './fixtures';
export { befriend, shareWith, writeNote } from './given';
export { expectAccessible, photograph, shown } from './looking';
export { button, openTab, signInAs } from './steps';

export { expect } from '@playwright/test';

export { storedText } from './browserStorage';
export { capture } from './capture';
export type { Clinic, IPerson } from './clinic';
export { START_TIME, test } from './fixtures';
export { askForCode, mailedCode, signInFromWelcome } from './signIn';

import { type Locator, type Page } from '@playwright/test';

type TScope = Page | Locator;

export const button = (scope: TScope, name: string | RegExp): Locator =>
    scope.getByRole('button', { name, exact: true });

export const field = (scope: TScope, name: string | RegExp): Locator =>
    scope.getByRole('textbox', { name, exact: true });

export const heading = (scope: TScope, name: string | RegExp): Locator => scope.getByRole('heading', { name });

export const tab = (scope: TScope, name: string): Locator => scope.getByRole('tab', { name });

/** Screens beneath the open one stay in the page, so only what can be seen counts. */
export const text = (scope: TScope, words: string | RegExp): Locator =>
    scope.getByText(words).filter({ visible: true });

import type {Page} from '@playwright/test';

// Chromium itself logs each refused request, including those that the app expects and handles.
const CLIENT_ERROR_PATTERN = /^Failed to load resource: the server responded with a status of 4/;

export interface ConsoleMonitor {
  watchPage(page: Page): void;
  /** Accepts a message that the test causes on purpose. */
  allowMessage(pattern: RegExp): void;
  /** Lists the errors, warnings and uncaught exceptions that were not allowed. */
  listProblems(): string[];
}

export function createConsoleMonitor(): ConsoleMonitor {
  const allowedPatterns = [CLIENT_ERROR_PATTERN];
  const messages: string[] = [];
  return {
    watchPage(page) {
      page.on('pageerror', error => messages.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.type() === 'error' || message.type() === 'warning') {
          messages.push(message.text());
        }
      });
    },
    allowMessage: pattern => allowedPatterns.push(pattern),
    listProblems: () =>
      messages.filter(text => !allowedPatterns.some(pattern => pattern.test(text))),
  };
}

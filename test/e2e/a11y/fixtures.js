import { expect, test as baseTest } from '../support/fixtures.js';

export { expect };

export const test = baseTest.extend({
  /** A console error or warning also fails the test. */
  openApp: async ({ openApp }, use) => {
    const consoleMessages = [];
    function recordMessage(message) {
      if (['error', 'warning'].includes(message.type())) consoleMessages.push(message.text());
    }
    await use((user, options) =>
      openApp(user, { ...options, onPage: (page) => page.on('console', recordMessage) }),
    );
    expect(consoleMessages).toEqual([]);
  },
});

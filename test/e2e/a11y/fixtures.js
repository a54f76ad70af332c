import { expect, test as baseTest } from '../support/fixtures.js';

export { expect };

/** Paper's inputs and spinners ask for the native animation driver, which a browser lacks. */
const PAPER_WARNING = 'Animated: `useNativeDriver` is not supported';

export const test = baseTest.extend({
  /** A console error or warning also fails the test. */
  openApp: async ({ openApp }, use) => {
    const consoleMessages = [];
    function recordMessage(message) {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !message.text().startsWith(PAPER_WARNING))
        consoleMessages.push(message.text());
    }
    await use((user, options) =>
      openApp(user, { ...options, onPage: (page) => page.on('console', recordMessage) }),
    );
    expect(consoleMessages).toEqual([]);
  },
});

import { test as baseTest, expect, type Page } from '@playwright/test';

/** Messages that only a browser logs. */
const EXPECTED_MESSAGES = [
  // Chromium logs every failed request, including those that a test provokes.
  /^Failed to load resource/,
  // FlashList's sticky headers use the native animation driver.
  /^Animated: `useNativeDriver` is not supported/,
];

/** Every test also fails on an uncaught error, a console error or a React warning. */
export const test = baseTest.extend<{ consoleProblems: string[] }>({
  consoleProblems: [
    async ({ page }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => {
        const isProblem = message.type() === 'error' || message.type() === 'warning';
        if (isProblem && !EXPECTED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
          problems.push(message.text());
        }
      });

      await runTest(problems);

      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export async function openTab(page: Page, name: string) {
  await page.getByRole('tablist').last().getByRole('tab', { name }).click();
}

export { expect };

import { expect } from '@playwright/test';
import axe from 'axe-core';

/** What the status bar and the home bar cover on every test phone. */
export const INSETS = { top: 24, bottom: 20 };

const KEYBOARD_HEIGHT = 300;

const TARGET = ':is([role=button], [role=radio], [role=checkbox], [role=tab], input, textarea)';

// These three run in the page.

const seriousViolations = async () =>
  (await window.axe.run(document.body, { resultTypes: ['violations'] })).violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);

const tooSmallToTap = targets =>
  targets
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
    .map(({ outerHTML }) => outerHTML.slice(0, 200));

const underTheBars = ([selector, { top, bottom }]) =>
  Array.from({ length: window.innerWidth / 20 }, (_, step) => 20 * step)
    .flatMap(x => [top - 1, window.innerHeight - bottom + 1].map(y => [x, y]))
    .map(point => document.elementFromPoint(...point)?.closest(selector))
    .filter(Boolean)
    .map(({ outerHTML }) => outerHTML.slice(0, 200));

/**
 * Fails on a serious or critical axe violation on screen, a target under 44 points, or a target or
 * text under the status bar or the home bar.
 */
export const checkAccess = async page => {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const targets = page.locator(`body ${TARGET}:visible:not([aria-hidden=true] *)`);
  await expect.poll(() => page.evaluate(seriousViolations)).toEqual([]);
  await expect.poll(() => targets.evaluateAll(tooSmallToTap)).toEqual([]);
  await expect.poll(() => page.evaluate(underTheBars, [`${TARGET}, [dir]`, INSETS])).toEqual([]);
};

/** Fails unless a field and its form's button stay wholly in sight when a keyboard takes its room. */
export const checkKeyboard = async (page, field, button) => {
  const { width, height } = page.viewportSize();
  await field.focus();
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(button).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width, height });
};

// What every screen and sheet must pass: axe, the size of a thumb, and text that stays on the screen.

import { expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';

const TOUCH_SIZE = 44;
const CONTROLS =
  'input, textarea, button, a[href], [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=menuitem], [role=slider]';

/** A link inside a sentence is exempt, as in WCAG. */
const smallTargets = (part: Locator) =>
  part
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, size) =>
        controls
          .filter(
            (control) =>
              !control.closest('[aria-hidden=true]') &&
              getComputedStyle(control).display !== 'inline',
          )
          .map((control) => ({ control, box: control.getBoundingClientRect() }))
          .filter(({ box }) => Math.min(box.width, box.height) < size - 0.5)
          .map(
            ({ control, box }) =>
              `${Math.round(box.width)}×${Math.round(box.height)}: ${control.ariaLabel ?? control.textContent}`,
          ),
      TOUCH_SIZE,
    );

/** Text that is wider than the window, which a long word without spaces can cause. */
const spilledText = (part: Locator) =>
  part
    .locator('div[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((text) => text.getBoundingClientRect().width > innerWidth)
        .map((text) => `too wide: ${text.textContent}`),
    );

async function violations(part: Locator, options: axe.RunOptions) {
  const found = await part.evaluate(async (element, given) => {
    // Colours are judged once they have been drawn and have stopped fading.
    await new Promise((done) => requestAnimationFrame(() => setTimeout(done)));
    for (const fade of document.getAnimations()) if (fade instanceof CSSTransition) fade.finish();
    return (await window.axe.run(element, { ...given, resultTypes: ['violations'] })).violations;
  }, options);
  return found
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, any }) =>
          `${id}: ${any[0]?.message ?? ''} ${html.replace(/ (class|style)=".*?"(?=[ >])/g, '')}`,
      ),
    );
}

/** Checks the whole page or one part of it, in light and dark. A fault does not end the test. */
export async function audit(page: Page, name: string, part = page.locator('html')) {
  await expect(part.locator(CONTROLS).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const light = [violations(part, {}), smallTargets(part), spilledText(part)];
  const faults = (await Promise.all(light)).flat();
  await page.emulateMedia({ colorScheme: 'dark' });
  const dark = await violations(part, { runOnly: ['color-contrast'] });
  await page.emulateMedia({ colorScheme: 'light' });
  expect.soft([...faults, ...dark.map((fault) => `dark ${fault}`)], name).toEqual([]);
}

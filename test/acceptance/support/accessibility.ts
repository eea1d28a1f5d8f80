import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious or critical fault that axe finds in what the page shows now. */
export async function expectAccessible(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);

  const { violations }: axe.AxeResults = await page.evaluate(() =>
    (window as any).axe.run({ iframes: false, resultTypes: ['violations'] }),
  );
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));

  expect(faults).toEqual([]);
}

// Drags files and folders onto the page.

import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { expect, test, type Page } from '@playwright/test';

let drops = 0;

/** Writes the files to disk and drags them in as the system would, so that folders are real. */
export async function drop(page: Page, contents: Record<string, Buffer | string>) {
  const root = test.info().outputPath(`drop-${drops++}`);
  for (const [path, content] of Object.entries(contents)) {
    await mkdir(dirname(join(root, path)), { recursive: true });
    await writeFile(join(root, path), content);
  }
  const files = (await readdir(root)).map((name) => join(root, name));
  const session = await page.context().newCDPSession(page);
  const drag = { x: 200, y: 300, data: { items: [], files, dragOperationsMask: 1 } };
  await session.send('Input.dispatchDragEvent', { type: 'dragEnter', ...drag });
  await session.send('Input.dispatchDragEvent', { type: 'dragOver', ...drag });
  await expect(page.getByText('Drop photos to add them')).toBeVisible();
  await session.send('Input.dispatchDragEvent', { type: 'drop', ...drag });
}

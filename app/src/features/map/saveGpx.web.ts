// In a browser, a GPX file is downloaded.

import { mapsApi, MINUTE } from '@travel-memory/core';

export async function saveGpx(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mapsApi.routeGpx.produces }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

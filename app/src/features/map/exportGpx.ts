// Hands the owner their trail's route as a GPX file.

import { mapsApi, type Trail } from '@travel-memory/core';
import { reportFailure, requireOnline } from '../../data/action';
import { call } from '../../services/api';
import { saveGpx } from './saveGpx';

const NAME_LENGTH = 60;

/** Letters and digits of any script: what every file system takes. */
const fileNameOf = (title: string) =>
  `${[...(title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['route']).join(' ')].slice(0, NAME_LENGTH).join('')}.gpx`;

export async function exportGpx(trail: Pick<Trail, 'id' | 'title'>): Promise<void> {
  if (!requireOnline()) return;
  try {
    await saveGpx(
      fileNameOf(trail.title),
      await call(mapsApi.routeGpx, { params: { id: trail.id } }),
    );
  } catch (error) {
    reportFailure(error, () => exportGpx(trail));
  }
}

// Needs TEST_SMALL_DISK: an empty file system of a few megabytes, such as a tmpfs.

import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createLayers, runCommand, uploadForm } from '../support';
import { required } from '../support/required';
import { scratchProcess } from '../support/scratch';

// With no room, the image's write fails; with a little, it is the database's.
test.each([0, 12_288])(
  'with %i bytes free an upload gets a clear error, and a later retry works',
  async (free) => {
    const disk = required('TEST_SMALL_DISK');
    const [DATA_DIR, filler] = [join(disk, 'data'), join(disk, 'filler')];
    onTestFinished(() =>
      [DATA_DIR, filler].forEach((path) => rmSync(path, { recursive: true, force: true })),
    );
    const server = await scratchProcess({ DATA_DIR });
    const mara = await server.signUp();
    const { trail, album } = await createLayers(mara);
    const upload = async () =>
      mara.send('POST', `/albums/${album.id}/photos`, await uploadForm({ clientId: 'once' }));

    const { bavail, bsize } = statfsSync(disk);
    writeFileSync(filler, Buffer.alloc(bavail * bsize - free));
    const refused = await upload();
    expect([refused.status, refused.body.error.message]).toEqual([
      507,
      expect.stringMatching(/out of space/),
    ]);
    expect((await mara.get(`/trails/${trail.id}`)).photoCount).toBe(0);

    rmSync(filler);
    expect((await upload()).status).toBe(200);
    expect((await runCommand(['check'], { DATA_DIR })).stdout).toBe(
      '2 files, 0 missing, 0 stray.\n',
    );
  },
);

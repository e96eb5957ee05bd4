// The real server on an in-memory database, for as long as the Jest run that started it.

import sharp from 'sharp';
import { startTestServer } from '../../../server/test/support/server';

const server = await startTestServer({ postgres: null });
const jpeg = await sharp({ create: { width: 64, height: 48, channels: 3, background: '#6d9cc4' } })
  .jpeg()
  .toBuffer();

process.once('disconnect', () => void server.close());
process.send({
  EXPO_PUBLIC_SERVER_URL: server.url,
  TEST_JPEG_URI: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
});

// The worker that also carries a HEIC decoder. It is large, so it loads with the first such file.

import { heifColors, toneMap } from '@travel-memory/core/exif';
import libheif from 'libheif-js/wasm-bundle';
import { serve } from './serve';

const decoder = new libheif.HeifDecoder();

serve(async (original) => {
  const bytes = new Uint8Array(await original.arrayBuffer());
  const images = decoder.decode(bytes);
  try {
    const image = images.find((each) => each.is_primary()) ?? images[0];
    if (!image) throw new Error('The file holds no image');
    const colors = heifColors(bytes);
    // The browser converts Display P3, which phones shoot in, faster than we could.
    const browserKnows = colors.transfer === 'sdr' && colors.primaries !== 'bt2020';
    const pixels = new ImageData(image.get_width(), image.get_height(), {
      colorSpace: browserKnows && colors.primaries === 'p3' ? 'display-p3' : 'srgb',
    });
    const decoded = await new Promise((resolve) => image.display(pixels, resolve));
    if (!decoded) throw new Error('The image could not be decoded');
    if (!browserKnows) toneMap(pixels.data, colors);
    return await createImageBitmap(pixels);
  } finally {
    for (const image of images) image.free();
  }
});

// The worker that also carries a HEIC decoder. It is large, so it loads with the first such file.

import libheif from 'libheif-js/wasm-bundle';
import { serve } from './serve';

const decoder = new libheif.HeifDecoder();

/** Phones shoot in Display P3, which looks washed out when taken for sRGB. */
function colorSpaceOf(bytes: Uint8Array): PredefinedColorSpace {
  const head = new TextDecoder('latin1').decode(bytes.subarray(0, 65_536));
  return /Display P3|DCI-P3|nclx\x0c/.test(head.replaceAll('\0', '')) ? 'display-p3' : 'srgb';
}

serve(async (original) => {
  const bytes = new Uint8Array(await original.arrayBuffer());
  const images = decoder.decode(bytes);
  try {
    const image = images.find((each) => each.is_primary()) ?? images[0];
    if (!image) throw new Error('The file holds no image');
    const pixels = new ImageData(image.get_width(), image.get_height(), {
      colorSpace: colorSpaceOf(bytes),
    });
    const decoded = await new Promise((resolve) => image.display(pixels, resolve));
    if (!decoded) throw new Error('The image could not be decoded');
    return await createImageBitmap(pixels);
  } finally {
    for (const image of images) image.free();
  }
});

// Makes photos as a camera would, for the picker.

import sharp from 'sharp';

type Shot = {
  time?: string;
  offset?: string;
  lat?: number;
  lng?: number;
  camera?: string;
  width?: number;
  height?: number;
  color?: string;
};

const degrees = (value: number) => `${Math.round(Math.abs(value) * 1e6)}/1000000 0/1 0/1`;

/** `time` is the camera's clock, like `2026-05-05T08:10:00`; `offset` is like `+02:00`. */
export async function cameraJpeg(name: string, shot: Shot = {}) {
  const { time, offset, lat, lng, camera, width = 640, height = 480, color = '#3b82a8' } = shot;
  const buffer = await sharp({ create: { width, height, channels: 3, background: color } })
    .withExif({
      // The name makes each file's bytes differ, or the second would count as a duplicate.
      IFD0: { ImageDescription: name, ...(camera && { Model: camera }) },
      IFD2: {
        ...(time && { DateTimeOriginal: time.replaceAll('-', ':').replace('T', ' ') }),
        ...(offset && { OffsetTimeOriginal: offset }),
      },
      ...(lat !== undefined &&
        lng !== undefined && {
          IFD3: {
            GPSLatitudeRef: lat < 0 ? 'S' : 'N',
            GPSLatitude: degrees(lat),
            GPSLongitudeRef: lng < 0 ? 'W' : 'E',
            GPSLongitude: degrees(lng),
          },
        }),
    })
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

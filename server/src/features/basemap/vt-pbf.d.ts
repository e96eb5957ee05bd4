// The part of vt-pbf that we call. Its published types describe an older geojson-vt.

declare module 'vt-pbf' {
  export type TileFeature = {
    /** A point, lines or rings. */
    type: 1 | 2 | 3;
    geometry: number[][] | number[][][];
    tags: Record<string, string | number>;
  };
  const encoder: {
    fromGeojsonVt(
      layers: Record<string, { features: TileFeature[] }>,
      options: { version: 2; extent: number },
    ): Uint8Array;
  };
  export default encoder;
}

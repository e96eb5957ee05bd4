// The bundler turns an imported picture into a reference that expo-image takes.

declare module '*.svg' {
  const asset: number;
  export default asset;
}

// The country of the browser's language. expo-localization formats numbers to say so, which slows the start.

export const deviceRegion = (): string | undefined =>
  /-([A-Z]{2})\b/i.exec(navigator.language)?.[1]?.toUpperCase();

// How fast this device can send, judged by its uploads so far.

/** In bytes a second: about 1 Mbit/s. */
const ASSUMED_RATE = 128 * 1024;

let rate = ASSUMED_RATE;

/**
 * Each time includes waiting for the server, so it shows only how fast the line is at least. That
 * wait is most of a small upload's time, so only a large one can lower the estimate.
 */
export function noteUpload(bytes: number, ms: number): void {
  const earlier = bytes > ASSUMED_RATE ? rate / 2 : rate;
  rate = Math.max(ASSUMED_RATE, earlier, (1000 * bytes) / Math.max(1, ms));
}

export function forgetUplink(): void {
  rate = ASSUMED_RATE;
}

/** Within a second. */
export const goesQuickly = (bytes: number): boolean => bytes <= rate;

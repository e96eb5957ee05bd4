// How fast this device can send, judged by its last few uploads.

const SAMPLES = 4;
/** In bytes a second: about 1 Mbit/s. */
const ASSUMED_RATE = 128 * 1024;

let rates: number[] = [];

export function noteUpload(bytes: number, ms: number): void {
  rates = [...rates, (1000 * bytes) / Math.max(1, ms)].slice(-SAMPLES);
}

export function forgetUplink(): void {
  rates = [];
}

/** Within a second. Each time includes waiting for the server, so the best is nearest the truth. */
export const goesQuickly = (bytes: number): boolean => bytes <= Math.max(ASSUMED_RATE, ...rates);

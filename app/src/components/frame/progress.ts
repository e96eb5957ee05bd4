// How far the uploads have come, for the line under every top bar.

import { create } from 'zustand';

export const useBarProgress = create<number | null>(() => null);

/** From 0 to 1, or null when nothing is being sent. */
export const setBarProgress = (fraction: number | null) => useBarProgress.setState(fraction, true);

// Kilometres or miles: one setting for the device, which starts from its locale.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceRegion } from './region';

export type Units = 'km' | 'mi';

const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

const useStore = create<{ units: Units }>()(
  persist(
    (): { units: Units } => ({
      units: MILE_REGIONS.includes(deviceRegion() ?? '') ? 'mi' : 'km',
    }),
    {
      name: 'units',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export const useUnits = () => useStore((state) => state.units);
export const setUnits = (units: Units) => void useStore.setState({ units });

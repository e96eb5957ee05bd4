// Picking on iOS, whose photo picker keeps the GPS position.

import { pickFromLibrary } from './library';
import type { PickOptions, PickResult } from './types';

export const pickFiles = ({ multiple }: PickOptions): Promise<PickResult> =>
  pickFromLibrary(multiple);

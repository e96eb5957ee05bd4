// What every platform's picker gives.

import type { Sidecar, Tags } from '@travel-memory/core/exif';
import type { Content } from '../images/types';

export type PickedFile = {
  name: string;
  /** In a drop, like `/Trip/Day 1/a.jpg`. */
  path?: string;
  bytes: number;
  mimeType: string;
  /** Milliseconds since 1970, where the platform knows the file's date. */
  modifiedAt?: number;
  /** Missing when the file could not be read. */
  content?: Content;
  pickerTags?: Tags;
  sidecar?: Sidecar;
};

export type PickOptions = {
  /** How many files are wanted. Only a phone's photo picker can be held to more than one. */
  most: number;
  /** Whether the GPS position is wanted, which on Android takes a permission and another picker. */
  withPlaces: boolean;
};

/** The permission that was refused. */
export type Denial = 'photos' | 'places';

/** No files means that the user cancelled. */
export type PickResult = { files: PickedFile[] } | { denied: Denial };

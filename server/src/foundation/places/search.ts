// Finds towns by what someone types: "vernaz", "São Paulo", "Paris, Texas", "portland me".

import { placeKey, type Place } from '@travel-memory/core';
import { placeOf } from './naming';
import { searchKey, type TownStore } from './towns';

const MAX_RESULTS = 8;
/** One town can match under many of its names. */
const NAMES_READ = 64;
const MAX_WORDS = 8;

/** Each way to split the text into a name and where that lies, the longest name first. */
function readings(text: string): [name: string, within: string][] {
  const [name = '', within] = text.split(',').map(searchKey);
  if (within) return [[name, within]];
  const words = name.split(' ', MAX_WORDS);
  return words.map((_, dropped) => [
    words.slice(0, words.length - dropped).join(' '),
    words.slice(words.length - dropped).join(' '),
  ]);
}

export function searchTowns(text: string, towns: TownStore): Place[] {
  const found = new Map<string, Place>();
  for (const [name, within] of readings(text)) {
    if (name.length < 2) continue;
    for (const town of towns.named(name, within, NAMES_READ)) {
      if (!found.has(placeKey(town))) found.set(placeKey(town), placeOf(town));
    }
    if (found.size > 0) break;
  }
  return [...found.values()].slice(0, MAX_RESULTS);
}

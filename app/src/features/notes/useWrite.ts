// Opens a new note: at a moment of the timeline, or now.

import type { Moment, Scope } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import { useGo } from '../../navigation/routes';

export function useWrite(trailId: string, scope: Scope) {
  const go = useGo();
  return (at?: Moment) =>
    go.navigate('Note', {
      trailId,
      id: randomUUID(),
      at: String(at?.takenAt ?? Date.now()),
      offset: String(at?.utcOffsetMinutes ?? -new Date().getTimezoneOffset()),
      ...(at && { albumId: at.albumId }),
      ...(scope.kind === 'subTrail' && { subTrailId: scope.id }),
    });
}

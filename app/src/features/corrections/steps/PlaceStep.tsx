// Gives a selection one place, starting from where the trail was at that time.

import { isLocated, type JourneyPhoto, type LatLng } from '@travel-memory/core';
import { useState } from 'react';
import { PlacePicker } from '../../map';
import { idsOf, type StepProps } from '../selection';
import { useCorrect } from '../useCorrect';

function positionAround(photo: JourneyPhoto, journey: JourneyPhoto[]): LatLng | undefined {
  const gap = (other: JourneyPhoto) => Math.abs(other.takenAt - photo.takenAt);
  const [nearest] = [photo, ...journey].filter(isLocated).sort((a, b) => gap(a) - gap(b));
  return nearest && { lat: nearest.lat, lng: nearest.lng };
}

export function PlaceStep({ trailId, photos, journey, onClose }: StepProps) {
  const { correct } = useCorrect(trailId, onClose);
  const [near] = useState(() => positionAround(photos[0], journey));
  return (
    <PlacePicker
      visible
      near={near}
      onPick={({ lat, lng }, place) =>
        correct(idsOf(photos), { action: 'setPlace', lat, lng, name: place?.name })
      }
      onDismiss={onClose}
    />
  );
}

// Sets one photo's local date and time.

import { shownClock } from '@travel-memory/core';
import { correctPhotos } from '../../../data/photos';
import type { StepProps } from '../selection';
import { announce } from '../useCorrect';
import { TimeSheet } from './TimeSheet';

export function TimeStep({ trailId, photos: [photo], onClose }: StepProps) {
  async function save(localTime: string) {
    const made = await correctPhotos(trailId, [photo.id], { action: 'setTime', localTime });
    onClose();
    void announce(trailId, made, 'setTime');
  }
  return <TimeSheet clock={shownClock(photo)} onSave={save} onClose={onClose} />;
}

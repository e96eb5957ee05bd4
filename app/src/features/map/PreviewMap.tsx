// Photos and their route on a map that is only for looking at.

import type { JourneyPhoto } from '@travel-memory/core';
import { useMemo, useState } from 'react';
import { MapFrame } from './MapFrame';
import { plotOf } from './plot';
import { createCursor } from './replay/useReplay';
import { useCamera } from './useCamera';

type Props = { label: string; photos: readonly JourneyPhoto[] };

export function PreviewMap({ label, photos }: Props) {
  const plot = useMemo(() => plotOf(photos), [photos]);
  const camera = useCamera(plot);
  const [cursor] = useState(createCursor);
  return (
    <MapFrame
      label={label}
      plot={plot}
      camera={camera}
      cursor={cursor}
      onPressPin={camera.steer.zoomInto}
    />
  );
}

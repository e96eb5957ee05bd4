// The same check for photos that are not uploaded yet. Hide only notes which are to arrive hidden.

import {
  isLocated,
  markStale,
  telltaleStops,
  type ProposalPhoto,
  type TelltaleStop,
} from '@travel-memory/core';
import { useMemo, type ReactNode } from 'react';
import { usePickedPreview } from '../../../data/homes';
import { useAccount } from '../../../services/api';
import { useColors } from '../../../theme';
import { ReviewSheet, type ReviewProps } from './ReviewSheet';

export type PickedPhotos = {
  photos: ProposalPhoto[];
  /** Those whose place is to be hidden from their upload on. */
  hiddenIds: string[];
  onHiddenChange: (hiddenIds: string[]) => void;
};

type Props = ReviewProps & PickedPhotos & { picture: (photoId: string) => ReactNode };

const NOWHERE = { lat: null, lng: null };
/** What a map does not read, and a photo gets only when it is uploaded. */
const UNSENT = { unsent: true, albumId: '', width: 0, height: 0, caption: '' };

export function PickedReview({ photos, hiddenIds, onHiddenChange, ...review }: Props) {
  const uploaderId = useAccount().id;
  const color = useColors().primaryContainer;
  const pinned = photos.map((photo) => (photo.stalePin ? { ...photo, ...photo.stalePin } : photo));
  const query = usePickedPreview(pinned.filter(isLocated).sort((a, b) => a.takenAt - b.takenAt));

  const preview = useMemo(() => {
    if (!query.data) return undefined;
    const chosen = new Set(hiddenIds);
    const shown = query.data.map(({ town, ...photo }) => ({
      ...photo,
      ...UNSENT,
      uploaderId,
      color,
      ...((photo.placeHidden || chosen.has(photo.id)) && {
        ...(town ?? NOWHERE),
        district: null,
        placeHidden: true,
      }),
    }));
    for (const photo of shown) if (photo.stalePin) markStale(photo);
    return { photos: shown, stops: telltaleStops(shown, uploaderId) };
  }, [query.data, hiddenIds, uploaderId, color]);

  function undoFor({ photoIds }: TelltaleStop) {
    const here = new Set(photoIds);
    const rest = hiddenIds.filter((id) => !here.has(id));
    return rest.length < hiddenIds.length ? () => onHiddenChange(rest) : undefined;
  }

  return (
    <ReviewSheet
      {...review}
      query={{ ...query, data: preview }}
      onHide={({ photoIds }) => onHiddenChange([...hiddenIds, ...photoIds])}
      undoFor={undoFor}
    />
  );
}

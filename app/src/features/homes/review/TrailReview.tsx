// What its owner checks before a saved trail is opened to strangers. Hide takes effect at once.

import type { TelltaleStop } from '@travel-memory/core';
import { StyleSheet } from 'react-native';
import { Picture } from '../../../components/pictures/Picture';
import { useAction } from '../../../data/action';
import { usePublicPreview } from '../../../data/homes';
import { correctPhotos } from '../../../data/photos';
import { photoPath } from '../../../data/pictures';
import { ReviewSheet, type ReviewProps } from './ReviewSheet';

export function TrailReview({ trailId, ...review }: ReviewProps & { trailId: string }) {
  const preview = usePublicPreview(trailId);
  const hiding = useAction({
    async mutationFn({ photoIds }: TelltaleStop) {
      await correctPhotos(trailId, photoIds, { action: 'hidePlace' });
      await preview.refetch({ throwOnError: true });
    },
  });
  return (
    <ReviewSheet
      {...review}
      query={preview}
      busy={hiding.isPending}
      picture={(id) => <Picture path={photoPath(id, 'thumb')} style={StyleSheet.absoluteFill} />}
      onHide={hiding.run}
    />
  );
}

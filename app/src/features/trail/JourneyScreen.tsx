// The screen of a trail or a sub-trail: its top bar, its uploads, and its timeline and map.

import type { Scope } from '@travel-memory/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/states/QueryState';
import { Screen } from '../../components/frame/Screen';
import { cachedTrail } from '../../data/cache';
import { albumsIn, useJourney } from '../../data/journey';
import { useNotes } from '../../data/notes';
import { useKeptThumbnails } from '../../data/offline/thumbnails';
import { layerOf, useOutline } from '../../data/outline';
import type { Routes } from '../../navigation/routes';
import { hasStatus, useAccount } from '../../services/api';
import { CommentsButton, LikeButton } from '../explore';
import { LayerMenu } from '../layers';
import { exportGpx } from '../map';
import { UploadPanel } from '../uploads';
import { JourneyPanes } from './JourneyPanes';
import { Skeleton } from './Skeleton';

type Props = Routes['Trail'] & { kind: 'trail' | 'subTrail' };

export function JourneyScreen({ kind, id, view, photoId }: Props) {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const scope = useMemo((): Scope => ({ kind, id }), [kind, id]);
  const outlineQuery = useOutline(scope);
  const journey = useJourney(scope);
  // Beside the other two, not after them.
  useNotes(kind === 'trail' ? id : undefined);
  useKeptThumbnails(journey.data);
  // The card that was tapped has all that the header needs.
  const [preview] = useState(() => (kind === 'trail' ? cachedTrail(id) : undefined));

  const outline = outlineQuery.data;
  const trail = outline?.trail ?? preview;
  const layer = outline ? layerOf(outline, scope) : preview;
  const refusal = [outlineQuery, journey].find(({ error }) => hasStatus(error, 404));

  if (refusal || !trail || !layer) {
    return (
      <Screen title={t(`trail.kinds.${kind}`)} width="full">
        <QueryState<unknown> query={refusal ?? outlineQuery} skeleton={<Skeleton />}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }

  const gpx = { label: t('trail.exportGpx'), icon: 'download', onPress: () => exportGpx(trail) };
  const exportable =
    kind === 'trail' && trail.ownerId === userId && journey.data?.some(({ lat }) => lat !== null);
  return (
    <Screen
      title={layer.title}
      width="full"
      loading={outlineQuery.isLoading || journey.isLoading}
      actions={
        <>
          {kind === 'trail' && <LikeButton trail={trail} />}
          {kind === 'trail' && <CommentsButton trail={trail} />}
          {outline && (
            <LayerMenu scope={scope} outline={outline} extraItems={exportable ? [gpx] : []} />
          )}
        </>
      }
      footer={
        outline && <UploadPanel albumIds={albumsIn(outline, scope).map((album) => album.id)} />
      }>
      <JourneyPanes
        scope={scope}
        trail={trail}
        layer={layer}
        outline={outline}
        photos={journey.data}
        awaited={outline ? journey : outlineQuery}
        view={view === 'map' ? 'map' : 'timeline'}
        photoId={photoId}
      />
    </Screen>
  );
}

// An album: its photos by day, adding more, and selecting some to move, correct or delete.

import { useFocusEffect } from '@react-navigation/native';
import {
  mayAddPhotos,
  mayEditPhoto,
  type Album,
  type JourneyPhoto,
  type Outline,
} from '@travel-memory/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryState } from '../../components/states/QueryState';
import { Screen } from '../../components/frame/Screen';
import { useJourney } from '../../data/journey';
import { useOutline } from '../../data/outline';
import { useGo, type ScreenProps } from '../../navigation/routes';
import { hasStatus, useAccount } from '../../services/api';
import { LayerMenu } from '../layers';
import { DropZone, UploadPanel, usePhotoPicker } from '../uploads';
import { AlbumHeader } from './AlbumHeader';
import { onBackKey } from './backKey';
import { PhotoGrid } from './PhotoGrid';
import { SelectionBar } from './SelectionBar';
import { useSelection } from './useSelection';

type Props = { album: Album; outline: Outline; journey: ReturnType<typeof useJourney> };

const NO_PHOTOS: JourneyPhoto[] = [];

function AlbumView({ album, outline, journey }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const userId = useAccount().id;
  const pick = usePhotoPicker();
  const scope = { kind: 'album', id: album.id } as const;
  const photos = journey.data ?? NO_PHOTOS;
  const owns = album.ownerId === userId;
  const destination = mayAddPhotos(userId, outline.trail, [album]) ? { albumId: album.id } : null;
  const selection = useSelection(
    photos,
    useCallback(
      (photo: JourneyPhoto) => mayEditPhoto(userId, outline.trail, photo),
      [userId, outline.trail],
    ),
  );
  const { active, chosen, eligible, end } = selection;
  useFocusEffect(useCallback(() => (active ? onBackKey(end) : undefined), [active, end]));

  const selecting = {
    title: t('album.select.count', { count: chosen.length }),
    onBack: end,
    actions: (
      <Button onPress={() => selection.toggleAll(eligible)}>
        {t(chosen.length === eligible.length ? 'album.select.none' : 'album.select.all')}
      </Button>
    ),
    footer: <SelectionBar album={album} outline={outline} selection={selection} />,
  };
  const browsing = {
    title: album.title,
    actions: (
      <>
        {eligible.length > 0 && (
          <IconButton
            icon="checkbox-multiple-marked-circle-outline"
            label={t('album.select.start')}
            onPress={selection.start}
          />
        )}
        {owns && (
          <IconButton
            icon="account-plus-outline"
            label={t('sharing.coEditors.invite')}
            onPress={() => go.push('CoEditors', scope)}
          />
        )}
        <LayerMenu scope={scope} outline={outline} />
      </>
    ),
    footer: (
      <UploadPanel
        albumIds={[album.id]}
        onAddPhotos={destination ? () => pick(destination) : undefined}
      />
    ),
  };
  const empty = () => (
    <EmptyState
      icon="image-multiple-outline"
      title={t('album.empty.title')}
      hint={t(destination ? 'album.empty.editor' : 'album.empty.viewer')}
    />
  );

  return (
    <DropZone destination={destination}>
      <Screen width="wide" {...(active ? selecting : browsing)}>
        <PhotoGrid
          albumId={album.id}
          photos={photos}
          people={outline.people}
          selection={selection}
          header={<AlbumHeader album={album} outline={outline} photos={photos} />}
          empty={
            album.photoCount === 0 ? empty() : <QueryState query={journey}>{empty}</QueryState>
          }
        />
      </Screen>
    </DropZone>
  );
}

export function AlbumScreen({ route }: ScreenProps<'Album'>) {
  const { t } = useTranslation();
  const scope = { kind: 'album', id: route.params.id } as const;
  const outline = useOutline(scope);
  const journey = useJourney(scope);
  const album = outline.data?.albums.find(({ id }) => id === scope.id);
  const refused = [outline, journey].find(({ error }) => hasStatus(error, 404));

  if (outline.data && album && !refused)
    return <AlbumView key={album.id} album={album} outline={outline.data} journey={journey} />;
  return (
    <Screen title={t('album.title')} width="wide">
      <QueryState<unknown> query={refused ?? outline}>{() => null}</QueryState>
    </Screen>
  );
}

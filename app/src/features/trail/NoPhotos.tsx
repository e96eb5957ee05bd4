// A trail or sub-trail before its first photo: what to do next, and the layers that it has so far.

import type { Outline, Scope } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { albumsIn } from '../../data/journey';
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';
import { useAddPhotos } from '../filing';
import { useQueue } from '../uploads';
import { mayAddPhotos } from './mayAddPhotos';
import { PartTree } from './Parts';

type Props = { scope: Scope; outline: Outline };

export function NoPhotos({ scope, outline }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const userId = useAccount().id;
  const addPhotos = useAddPhotos(scope);
  const queue = useQueue({ albumIds: albumsIn(outline, scope).map((album) => album.id) });
  const uploading = queue.some(({ state }) => state !== 'failed');
  const { owner } = outline.trail;
  const mayAdd = mayAddPhotos(outline, scope, userId);
  const kind = scope.kind === 'trail' ? 'subTrail' : 'album';

  const photosAction = { label: t('trail.addPhotos'), icon: 'image-plus', onPress: addPhotos };
  const partAction = {
    label: t(`trail.add.${kind}`),
    icon: 'plus',
    onPress: () => go.navigate('LayerForm', { kind, parentId: scope.id }),
  };
  const hint = mayAdd
    ? t('trail.empty.editor')
    : t('trail.empty.viewer', { name: owner.displayName });
  return (
    <>
      <PartTree scope={scope} outline={outline} />
      <EmptyState
        icon={uploading ? 'cloud-upload-outline' : 'image-multiple-outline'}
        title={t(uploading ? 'trail.empty.uploading' : 'trail.empty.title')}
        hint={uploading ? t('trail.empty.uploadingHint') : hint}
        actions={[...(mayAdd ? [photosAction] : []), ...(owner.id === userId ? [partAction] : [])]}
      />
    </>
  );
}

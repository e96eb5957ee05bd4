// What an owner can do to a layer, as menu items, with the sheets that some of them open.

import type { Album, Outline, Scope, SubTrail } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../services/notices';
import type { MenuItem } from '../../components/controls/PopupMenu';
import { useAction } from '../../data/action';
import { deleteLayer, editLayer, fetchContents, mergeAlbum } from '../../data/layers';
import { layerOf } from '../../data/outline';
import { useGo } from '../../navigation/routes';
import { DestinationSheet } from './DestinationSheet';
import { deletionQuestion, mergeQuestion } from './questions';

/** `onGone` is told when a layer was deleted, or merged into the album that it names. */
export function useOwnerActions(outline: Outline, onGone?: (mergedInto?: string) => void) {
  const { t } = useTranslation();
  const go = useGo();
  const [asking, setAsking] = useState<{ action: 'move' | 'merge'; album: Album }>();

  // Asking is apart from doing, so that Retry after a lost answer asks nothing about what has gone.
  const remove = useAction({
    mutationFn: ({ scope }: { scope: Scope; title: string }) => deleteLayer(scope),
    onSuccess(_, { title }) {
      onGone?.();
      toast(t('layers.deletion.done', { title }));
    },
  });
  const askToRemove = useAction({
    async mutationFn(scope: Scope) {
      const title = layerOf(outline, scope)?.title ?? '';
      const question = deletionQuestion(title, await fetchContents(scope), outline.trail.ownerId);
      if (await confirm(question)) await remove.run({ scope, title });
    },
  });
  const move = useAction({
    mutationFn: ({ album, to }: { album: Album; to: SubTrail }) =>
      editLayer({ kind: 'album', id: album.id }, { subTrailId: to.id }),
    onSuccess: (_, { to }) => toast(t('layers.moveAlbum.done', { title: to.title })),
  });
  const merge = useAction({
    async mutationFn({ album, into }: { album: Album; into: Album }) {
      await mergeAlbum(album.id, into.id);
      onGone?.(into.id);
      toast(t('layers.merge.done', { title: into.title }));
    },
  });

  function editItems({ kind, id }: Scope): (MenuItem | false)[] {
    const album = outline.albums.find((each) => each.id === id);
    const child = kind === 'trail' ? 'subTrail' : 'album';
    return [
      {
        label: t(`layers.edit.${kind}`),
        icon: 'pencil-outline',
        onPress: () => go.push('LayerForm', { kind, id }),
      },
      !album && {
        label: t(`layers.add.${child}`),
        icon: 'plus',
        onPress: () => go.push('LayerForm', { kind: child, parentId: id }),
      },
      !!album &&
        outline.subTrails.length > 1 && {
          label: t('layers.moveAlbum.action'),
          icon: 'folder-move-outline',
          onPress: () => setAsking({ action: 'move', album }),
        },
      !!album &&
        outline.albums.length > 1 && {
          label: t('layers.merge.action'),
          icon: 'call-merge',
          onPress: () => setAsking({ action: 'merge', album }),
        },
    ];
  }

  const deleteItem = (scope: Scope): MenuItem => ({
    label: t(`layers.delete.${scope.kind}`),
    icon: 'delete-outline',
    destructive: true,
    onPress: () => askToRemove.run(scope),
  });

  function sheet() {
    if (!asking) return null;
    const { action, album } = asking;
    const close = () => setAsking(undefined);
    return action === 'move' ? (
      <DestinationSheet
        title={t('layers.moveAlbum.title', { title: album.title })}
        choices={outline.subTrails.filter(({ id }) => id !== album.subTrailId)}
        onPick={(to) => move.run({ album, to })}
        onDismiss={close}
      />
    ) : (
      <DestinationSheet
        title={t('layers.merge.pick', { title: album.title })}
        choices={outline.albums.filter(({ id }) => id !== album.id)}
        subTrails={outline.subTrails}
        onPick={async (into) =>
          (await confirm(mergeQuestion(outline, album, into))) && merge.run({ album, into })
        }
        onDismiss={close}
      />
    );
  }

  return { editItems, deleteItem, element: sheet() };
}

// The menu in the top bar of a trail, a sub-trail or an album. Each role gets what it may do.

import { mayAddPhotos, mayStartLayers, type Outline, type Scope } from '@travel-memory/core';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../services/notices';
import { PopupMenu, type MenuItem } from '../../components/controls/PopupMenu';
import { albumsIn } from '../../data/journey';
import { layerOf } from '../../data/outline';
import { useGo } from '../../navigation/routes';
import { serverUrl, useAccount } from '../../services/api';
import { LeaveSheet } from '../sharing';
import { useOwnerActions } from './useOwnerActions';
import { pathOfLayer } from './words';

type Props = {
  scope: Scope;
  outline: Outline;
  extraItems?: readonly (MenuItem | false | null | undefined)[];
};

export function LayerMenu({ scope, outline, extraItems = [] }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const me = useAccount();
  const [leaving, setLeaving] = useState(false);
  const actions = useOwnerActions(outline, (id) =>
    id ? go.replace('Album', { id }) : go.goBack(),
  );
  const { kind, id } = scope;
  const { trail } = outline;
  const owns = trail.ownerId === me.id;
  const coEdits = !owns && mayAddPhotos(me.id, trail, albumsIn(outline, scope));

  async function copyLink() {
    const link = serverUrl + pathOfLayer(scope);
    const copied = await setStringAsync(link);
    toast(
      copied ? t(`layers.linkCopied.${trail.visibility}`) : t('layers.linkNotCopied', { link }),
    );
  }

  const ownerItems = [
    ...actions.editItems(scope),
    kind !== 'album' && {
      label: t('layers.organise.title'),
      icon: 'file-tree-outline',
      onPress: () => go.push('Organise', { id: trail.id }),
    },
    kind === 'trail' && {
      label: t('sharing.visibility'),
      icon: 'eye-outline',
      onPress: () => go.push('Visibility', { id }),
    },
    kind !== 'subTrail' && {
      label: t('sharing.coEditors.title'),
      icon: 'account-multiple-outline',
      onPress: () => go.push('CoEditors', { kind, id }),
    },
  ];
  return (
    <>
      <PopupMenu
        items={[
          ...(owns ? ownerItems : []),
          ...extraItems,
          { label: t('layers.copyLink'), icon: 'link-variant', onPress: copyLink },
          owns && actions.deleteItem(scope),
          coEdits &&
            kind !== 'subTrail' && {
              label: t(`layers.leave.${kind}`),
              icon: 'exit-to-app',
              destructive: true,
              onPress: () => setLeaving(true),
            },
        ]}
      />
      {actions.element}
      {leaving && kind !== 'subTrail' && (
        <LeaveSheet
          scope={{ kind, id }}
          title={layerOf(outline, scope)?.title ?? ''}
          trailId={trail.id}
          endsWholeTrail={kind === 'album' && mayStartLayers(me.id, trail)}
          onDismiss={() => setLeaving(false)}
        />
      )}
    </>
  );
}

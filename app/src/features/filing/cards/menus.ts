// What can be done to a proposed sub-trail or album.

import type { ProposedAlbum, ProposedSubTrail } from '@travel-memory/core';
import { t } from '../../../i18n';
import type { Editing } from '../sheets/EditSheet';
import type { ShownProposal } from '../trails';

type Offer = false | [label: string, icon: string, editing: Editing];

const rename = (layer: ProposedAlbum): Offer =>
  !layer.saved && [t('filing.edit.rename'), 'pencil-outline', { type: 'rename', layer }];

const cover = (layer: ProposedAlbum): Offer =>
  !layer.saved &&
  layer.photos.length > 1 && [t('filing.cover.choose'), 'image-outline', { type: 'cover', layer }];

export function subTrailOffers({ subTrails }: ShownProposal, from: ProposedSubTrail): Offer[] {
  const heading = t('filing.edit.mergeNamed', { title: from.title });
  return [
    rename(from),
    cover(from),
    subTrails.length > 1 && [
      t('filing.edit.merge'),
      'call-merge',
      { type: 'moveAlbums', albums: from.albums, from, heading },
    ],
  ];
}

export function albumOffers(
  { subTrails, target }: ShownProposal,
  subTrail: ProposedSubTrail,
  album: ProposedAlbum,
): Offer[] {
  const { key, title, photos, saved } = album;
  const severalAlbums =
    subTrail.albums.length > 1 ||
    subTrails.some((other) => other !== subTrail && other.albums.length > 0);
  return [
    rename(album),
    cover(album),
    (saved || severalAlbums) && [
      t(saved ? 'filing.edit.movePhotos' : 'filing.edit.merge'),
      'call-merge',
      {
        type: 'movePhotos',
        photos,
        from: album,
        heading: saved ? undefined : t('filing.edit.mergeNamed', { title }),
      },
    ],
    !saved &&
      severalAlbums &&
      target.mayAdd === 'subTrails' && [
        t('filing.edit.moveAlbum'),
        'folder-move-outline',
        {
          type: 'moveAlbums',
          albums: [album],
          from: subTrail,
          heading: t('filing.edit.moveNamed', { title }),
        },
      ],
    [t('filing.edit.choosePhotos'), 'image-multiple-outline', { type: 'photos', key }],
  ];
}

// The sheet for whichever change to a proposal is under way.

import {
  clockFrom,
  type CoveredLayer,
  type DoubtedCamera,
  type PlanEdit,
  type ProposalPhoto,
  type ProposedAlbum,
  type ProposedSubTrail,
} from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { ClockSheet } from '../../corrections';
import type { Edits } from '../edits';
import { PhotoThumb } from '../thumbs';
import type { ShownTrail } from '../trails';
import { CoverSheet } from './CoverSheet';
import { MoveSheet } from './MoveSheet';
import { PhotosSheet } from './PhotosSheet';
import { RenameSheet } from './RenameSheet';

export type Editing =
  | { type: 'rename'; layer: ProposedAlbum }
  | { type: 'renameTrip' }
  | { type: 'cover'; layer: CoveredLayer & { title: string } }
  | { type: 'clock'; doubt: DoubtedCamera }
  | { type: 'photos'; key: string }
  | { type: 'movePhotos'; photos: ProposalPhoto[]; from: ProposedAlbum; heading?: string }
  | { type: 'moveAlbums'; albums: ProposedAlbum[]; from: ProposedSubTrail; heading: string };

type Props = {
  editing: Editing;
  /** The one whose albums are shown. */
  trail: ShownTrail;
  edits: Edits;
  onEditing: (editing?: Editing) => void;
};

export function EditSheet({ editing, trail, edits, onEditing }: Props) {
  const { subTrails, target } = trail.proposal;
  const { t } = useTranslation();
  const close = () => onEditing(undefined);
  function reshape(edit: PlanEdit) {
    void edits.reshape(trail, edit);
    close();
  }

  switch (editing.type) {
    case 'rename': {
      const { key, title } = editing.layer;
      const save = (next: string) => reshape({ type: 'rename', key, title: next });
      return <RenameSheet title={title} onSave={save} onDismiss={close} />;
    }
    case 'renameTrip': {
      const save = (title: string) => {
        void edits.renameTrip(trail, title);
        close();
      };
      return <RenameSheet title={trail.title} onSave={save} onDismiss={close} />;
    }
    case 'cover': {
      const choose = (photoId?: string) => {
        void edits.setCover(editing.layer, photoId);
        close();
      };
      return <CoverSheet layer={editing.layer} onChoose={choose} onDismiss={close} />;
    }
    case 'clock': {
      const { camera, photos, references, guess } = editing.doubt;
      return (
        <ClockSheet
          camera={camera}
          photos={photos}
          references={references}
          first={photos[0]}
          guess={guess}
          picture={({ id }) => <PhotoThumb id={id} />}
          onMatch={(photo, reference) => {
            void edits.setClock(camera, clockFrom(photo, reference));
            close();
          }}
          onClose={close}
        />
      );
    }
    case 'photos': {
      const from = subTrails.flatMap(({ albums }) => albums).find(({ key }) => key === editing.key);
      if (!from) return null;
      const move = (photos: ProposalPhoto[]) => onEditing({ type: 'movePhotos', photos, from });
      return (
        <PhotosSheet album={from} onMove={move} onLeaveOut={edits.leaveOut} onDismiss={close} />
      );
    }
    case 'moveAlbums': {
      const { albums, from, heading } = editing;
      const albumKeys = albums.map(({ key }) => key);
      return (
        <MoveSheet
          title={heading}
          groups={[{ layers: subTrails }]}
          from={from}
          fresh={albums.length < from.albums.length ? t('filing.edit.newSubTrail') : undefined}
          onMove={(toKey) => reshape({ type: 'moveAlbums', albumKeys, toKey })}
          onDismiss={close}
        />
      );
    }
    case 'movePhotos': {
      const { photos, from, heading } = editing;
      const photoIds = photos.map(({ id }) => id);
      const splits =
        target.mayAdd !== 'nothing' && (from.saved || photos.length < from.photos.length);
      return (
        <MoveSheet
          title={heading ?? t('filing.edit.movePhotosTo', { count: photos.length })}
          groups={subTrails.map(({ title, albums }) => ({ title, layers: albums }))}
          from={from}
          fresh={splits ? t('filing.edit.newAlbum') : undefined}
          onMove={(toKey) => reshape({ type: 'movePhotos', photoIds, toKey })}
          onDismiss={close}
        />
      );
    }
  }
}

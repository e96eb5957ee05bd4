// A proposal as the server takes it.

import type { Layout } from '../api/filing';
import type { ProposedAlbum, Proposal } from './describe';

export function layoutOf({ subTrails }: Proposal): Layout {
  const titled = ({ title }: ProposedAlbum) => ({ title });
  return subTrails.map(({ key, saved, title, albums }) =>
    saved
      ? {
          id: key,
          albums: albums.map((album) => (album.saved ? { id: album.key } : titled(album))),
        }
      : { title, albums: albums.map(titled) },
  );
}

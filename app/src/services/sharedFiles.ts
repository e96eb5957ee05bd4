// Files for a phone's share sheet. The receiving app may read one long after the sheet has closed,
// so they stay until the user signs out.

import { Directory, File, Paths } from 'expo-file-system';
import { onSignOut } from './api';

const folder = () => new Directory(Paths.cache, 'shared');

export function fileToShare(name: string): File {
  folder().create({ idempotent: true, intermediates: true });
  return new File(folder(), name);
}

onSignOut({ wipe: () => folder().exists && folder().delete() });

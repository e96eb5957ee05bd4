// A form's picked cover. Too large for a stored draft, it is kept for as long as the app runs, and
// so outlives a session that ends.

import { create } from 'zustand';
import { onSignOut, useAccount } from '../../services/api';

export type PickedPicture = { form: FormData; uri: string };

const useKept = create<Record<string, PickedPicture | undefined>>(() => ({}));

onSignOut({ wipe: () => useKept.setState({}, true) });

export function usePickedCover(draft: string) {
  const key = `${useAccount().id}:${draft}`;
  const set = (picture: PickedPicture | undefined) => useKept.setState({ [key]: picture });
  return [useKept((kept) => kept[key]), set] as const;
}

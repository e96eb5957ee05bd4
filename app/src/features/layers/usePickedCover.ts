// A form's picked cover. Too large for a stored draft, it is kept for as long as the app runs.

import { createDraftMemory } from '../../services/drafts';

export type PickedPicture = { form: FormData; uri: string };

const useKept = createDraftMemory<PickedPicture>();

export function usePickedCover(draft: string) {
  const set = (picture: PickedPicture | undefined) => useKept.setState({ [draft]: picture });
  return [useKept((kept) => kept[draft]), set] as const;
}

// Shows a move at once. It reaches the cache only once it is saved, so a failed one goes back.

import type { Outline } from '@travel-memory/core';
import { useMemo, useState } from 'react';
import { useAction } from '../../../data/action';
import { queryClient } from '../../../data/client';
import { editLayer } from '../../../data/layers';
import { outlineQuery } from '../../../data/outline';
import { rowsOf, withMove, type Move } from './arrangement';

export function useMoves(outline: Outline) {
  const { queryKey } = outlineQuery({ kind: 'trail', id: outline.trail.id });
  const [unsaved, setUnsaved] = useState<Move[]>([]);
  const { run } = useAction({
    // Quick moves reach the server in the order in which they were made.
    scope: { id: `organise:${outline.trail.id}` },
    mutationFn: ({ kind, id, ...place }: Move) => editLayer({ kind, id }, place),
    onMutate: (move) => setUnsaved((moves) => [...moves, move]),
    onSuccess: (_, move) =>
      void queryClient.setQueryData(queryKey, (saved) => saved && withMove(saved, move)),
    onSettled: (_, __, move) => setUnsaved((moves) => moves.filter((each) => each !== move)),
  });
  const rows = useMemo(() => rowsOf(unsaved.reduce(withMove, outline)), [outline, unsaved]);
  return { rows, move: run };
}

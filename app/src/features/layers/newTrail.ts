// Creates a trail from the form. A Create that got no answer may have made one, so it is either
// repeated as it was or taken back.

import type { NewTrail } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import { createLayer } from '../../data/layers';
import { cancelRequests, sendCancellations } from '../../services/cancellations';
import { clearDraft, loadDraft, saveDraft } from '../../services/drafts';

const UNANSWERED = 'unanswered trail';

/** Only its `clientId` is stored, because the fields say who can see the trail. */
let last: { clientId: string; fields: string } | undefined;

export async function cancelUnansweredTrail() {
  const clientId = await loadDraft<string>(UNANSWERED);
  if (!clientId) return;
  await cancelRequests([clientId]);
  await clearDraft(UNANSWERED);
}

export async function createTrail(trail: NewTrail) {
  const fields = JSON.stringify(trail);
  if (last?.fields !== fields || last.clientId !== (await loadDraft(UNANSWERED))) {
    await cancelUnansweredTrail();
    await sendCancellations();
    last = { clientId: randomUUID(), fields };
    await saveDraft(UNANSWERED, last.clientId);
  }
  const body = { ...trail, clientId: last.clientId };
  const made = await createLayer('trail', '', body);
  await clearDraft(UNANSWERED);
  return made;
}

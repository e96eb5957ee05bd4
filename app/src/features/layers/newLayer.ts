// Creates a layer from the form. A Create that got no answer may have made one, so it is either
// repeated as it was or taken back.

import type { Layer, NewTrail, Scope, SubTrail } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import { createLayer } from '../../data/layers';
import { cancelLayers, cancelRequests, sendCancellations } from '../../services/cancellations';
import { clearDraft, loadDraft, saveDraft } from '../../services/drafts';

type Place = { kind: Scope['kind']; parent?: Layer | SubTrail };

/** The other fields are not stored, because they say who can see a trail. */
type Unanswered = { clientId: string; title: string };

const draftOf = ({ kind, parent }: Place) => `unanswered:${kind}:${parent?.id ?? ''}`;

let last: { clientId: string; fields: string } | undefined;

function takeBack({ parent }: Place, { clientId, title }: Unanswered) {
  if (!parent) return cancelRequests([clientId]);
  return 'trailId' in parent
    ? cancelLayers(parent.trailId, {
        clientId,
        subTrails: [{ id: parent.id, albums: [{ title }] }],
      })
    : cancelLayers(parent.id, { clientId, subTrails: [{ title, albums: [] }] });
}

export async function cancelUnanswered(place: Place) {
  const unanswered = await loadDraft<Unanswered>(draftOf(place));
  if (!unanswered) return;
  await takeBack(place, unanswered);
  await clearDraft(draftOf(place));
}

export async function createOnce(place: Place, layer: NewTrail) {
  const [draft, fields] = [draftOf(place), JSON.stringify(layer)];
  if (last?.fields !== fields || last.clientId !== (await loadDraft<Unanswered>(draft))?.clientId) {
    await cancelUnanswered(place);
    await sendCancellations();
    last = { clientId: randomUUID(), fields };
    await saveDraft(draft, { clientId: last.clientId, title: layer.title });
  }
  const body = { ...layer, clientId: last.clientId };
  const made = await createLayer(place.kind, place.parent?.id ?? '', body);
  await clearDraft(draft);
  return made;
}

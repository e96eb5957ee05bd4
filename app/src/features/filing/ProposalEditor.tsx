// A proposal with everything that can be changed about it.

import { isSameTrip, type DaySpan } from '@travel-memory/core';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ProposalRow, rowsOf, type Row } from './cards/ProposalRow';
import { RefusedFiles } from './cards/RefusedFiles';
import { TripRow } from './cards/TripRow';
import type { Draft } from './draft';
import { editsOf } from './edits';
import { ProposalHead } from './ProposalHead';
import { EditSheet, type Editing } from './sheets/EditSheet';
import { ThumbSource } from './thumbs';
import type { ShownTrail } from './trails';
import type { ProposalState } from './useProposal';

type Props = { state: ProposalState; draft: Draft; sending: boolean; onPickMore: () => unknown };
type Line = Row | { key: string; trail: ShownTrail };

export function ProposalEditor({ state, draft, sending, onPickMore }: Props) {
  const { trails } = state;
  const [editing, setEditing] = useState<Editing>();
  // Of several trails, one at a time shows its albums.
  const [openDays, setOpenDays] = useState<DaySpan | null>();
  const open = trails.find(
    ({ trip }) =>
      !trip || (openDays !== undefined && trip.ticked && isSameTrip(trip.days, openDays)),
  );
  const proposal = open?.proposal;
  const rows = useMemo(() => (proposal ? rowsOf(proposal) : []), [proposal]);
  const lines = trails.flatMap((trail): Line[] => [
    ...(trail.trip ? [{ key: `trip:${trail.trip.days?.[0]}`, trail }] : []),
    ...(trail === open ? rows : []),
  ]);
  const edits = editsOf(state.photos, draft, state.choices.change);
  // What was sent must stay as it was sent. Its controls go only if no answer comes, so nothing jumps.
  const onEdit = draft.attempts.length > 0 && !sending ? undefined : setEditing;

  const renderLine = ({ item }: { item: Line }) =>
    'trail' in item ? (
      <TripRow
        trail={item.trail}
        open={item.trail === open}
        othersAreShared={state.audience.visibility !== 'private'}
        onOpen={() => setOpenDays(item.trail === open ? undefined : item.trail.trip?.days)}
        {...{ edits, onEdit }}
      />
    ) : (
      <ProposalRow row={item} proposal={proposal!} nested={!!open?.trip} onEdit={onEdit} />
    );

  return (
    <ThumbSource items={state.items} covers={draft.covers}>
      {/* Unlike a list that recycles its rows, this one keeps them in order for the Tab key. */}
      <FlatList
        data={lines}
        style={sending && styles.still}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={<ProposalHead {...{ state, draft, edits, onEdit, onPickMore }} />}
        ListFooterComponent={<RefusedFiles items={state.items} />}
        renderItem={renderLine}
      />
      {/* An edit would hold the camera's photos where their old times put them. */}
      {editing && !state.retiming && !sending && (
        <EditSheet
          editing={editing}
          trail={open ?? trails[0]!}
          edits={edits}
          onEditing={setEditing}
        />
      )}
    </ThumbSource>
  );
}

const styles = StyleSheet.create({
  still: { pointerEvents: 'none' },
  list: { padding: 16 },
});

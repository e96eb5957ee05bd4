// A proposal with everything that can be changed about it.

import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ProposalRow, rowsOf } from './cards/ProposalRow';
import { RefusedFiles } from './cards/RefusedFiles';
import type { Draft } from './draft';
import { editsOf } from './edits';
import { ProposalHead } from './ProposalHead';
import { EditSheet, type Editing } from './sheets/EditSheet';
import { ThumbSource } from './thumbs';
import type { ProposalState, ShownProposal } from './useProposal';

type Props = {
  state: ProposalState;
  proposal: ShownProposal;
  draft: Draft;
  sending: boolean;
  onPickMore: () => unknown;
};

export function ProposalEditor({ state, proposal, draft, sending, onPickMore }: Props) {
  const [editing, setEditing] = useState<Editing>();
  const rows = useMemo(() => rowsOf(proposal), [proposal]);
  const edits = editsOf(proposal, draft, state.choices.change);
  // What was sent must stay as it was sent. Its controls go only if no answer comes, so nothing jumps.
  const onEdit = draft.attempt && !sending ? undefined : setEditing;

  return (
    <ThumbSource items={state.items} covers={draft.covers}>
      {/* Unlike a list that recycles its rows, this one keeps them in order for the Tab key. */}
      <FlatList
        data={rows}
        style={sending && styles.still}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ProposalHead {...{ state, proposal, draft, edits, onEdit, onPickMore }} />
        }
        ListFooterComponent={<RefusedFiles items={state.items} />}
        renderItem={({ item }) => <ProposalRow row={item} proposal={proposal} onEdit={onEdit} />}
      />
      {/* An edit would hold the camera's photos where their old times put them. */}
      {editing && !state.retiming && !sending && (
        <EditSheet editing={editing} proposal={proposal} edits={edits} onEditing={setEditing} />
      )}
    </ThumbSource>
  );
}

const styles = StyleSheet.create({
  still: { pointerEvents: 'none' },
  list: { padding: 16 },
});

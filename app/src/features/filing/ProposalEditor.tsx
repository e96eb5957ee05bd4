// A proposal with everything that can be changed about it.

import { editPlan, groupings, isDated, type Grouping, type PlanEdit } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { FilterButton, OutlinedButton } from '../../components/FilterButton';
import { confirm } from '../../components/notices';
import { useColors } from '../../theme';
import { SubTrailCard } from './cards/SubTrailCard';
import { TripBanner } from './cards/TripBanner';
import { UndatedCard } from './cards/UndatedCard';
import type { Draft } from './draft';
import { AudienceButton } from './sheets/AudienceButton';
import { EditSheet, type Editing } from './sheets/EditSheet';
import { ThumbSource } from './thumbs';
import { TitleInput } from './TitleInput';
import type { ProposalState, ShownProposal } from './useProposal';
import { countOf, momentOf } from './words';

type Props = {
  state: ProposalState;
  proposal: ShownProposal;
  draft: Draft;
  /** It has been sent, and must stay as it was sent. */
  locked: boolean;
  onPickMore: () => unknown;
};

export function ProposalEditor({ state, proposal, draft, locked, onPickMore }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [editing, setEditing] = useState<Editing>();
  const { change } = state.choices;
  const isNew = !state.trail;
  const latest = proposal.photos.findLast(isDated);

  const undo = { plan: draft.plan, grouping: draft.grouping };

  function edit(planEdit: PlanEdit) {
    void change({ plan: editPlan(proposal.plan, planEdit), grouping: proposal.grouping, undo });
    setEditing(undefined);
  }

  async function regroup(grouping: Grouping) {
    const question = {
      title: t('filing.edit.regroupTitle'),
      message: t('filing.edit.regroupMessage'),
      confirmLabel: t('filing.edit.regroup'),
    };
    if (!draft.plan || (await confirm(question)))
      await change({ grouping, plan: null, undo: draft.plan && undo });
  }

  const onEdit = locked ? undefined : setEditing;
  return (
    <ThumbSource items={state.items}>
      {isNew && <TripBanner proposal={proposal} />}
      {isNew && (
        <TitleInput
          value={draft.title ?? proposal.title}
          placeholder={proposal.title}
          editable={!locked}
          onChange={(title) => change({ title })}
        />
      )}
      {!locked && (
        <View style={styles.choices}>
          {proposal.target.mayAdd !== 'nothing' && (
            <FilterButton
              label={t('filing.proposal.grouping')}
              value={proposal.grouping}
              options={groupings.map((value) => ({
                value,
                label: t(`filing.proposal.by.${value}`),
              }))}
              onChange={regroup}
            />
          )}
          {isNew && (
            <AudienceButton value={draft.audience} onChange={(audience) => change({ audience })} />
          )}
          <OutlinedButton
            icon="image-plus"
            label={t('filing.proposal.pickMore')}
            onPress={onPickMore}>
            {t('filing.proposal.more')}
          </OutlinedButton>
        </View>
      )}
      {latest && (
        <Text aria-live="polite" variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {t('filing.proposal.lastTaken', {
            photos: countOf(state.usable),
            time: momentOf(latest),
          })}
        </Text>
      )}
      {proposal.subTrails
        .filter(({ photos }) => photos.length > 0)
        .map((subTrail) => (
          <SubTrailCard
            key={subTrail.key}
            subTrail={subTrail}
            proposal={proposal}
            onEdit={onEdit}
          />
        ))}
      {onEdit && <UndatedCard proposal={proposal} onEdit={onEdit} />}
      {editing && (
        <EditSheet editing={editing} proposal={proposal} onEditing={setEditing} onDone={edit} />
      )}
    </ThumbSource>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

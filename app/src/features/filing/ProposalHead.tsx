// Above a proposal's albums: the choices for the whole of it, and whatever needs a look.

import { groupings, isDated } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { FilterButton, OutlinedButton } from '../../components/controls/FilterButton';
import { RestoredNotice } from '../../components/forms/RestoredNotice';
import { useShort } from '../../components/frame/layout';
import { Tap } from '../../components/controls/Tap';
import { useColors } from '../../theme';
import { ClockHints } from './cards/ClockHints';
import { TripBanner } from './cards/TripBanner';
import { UndatedHint } from './cards/UndatedHint';
import { AS_PROPOSED, type Draft } from './draft';
import type { Edits } from './edits';
import { AudienceButton } from './sheets/AudienceButton';
import type { Editing } from './sheets/EditSheet';
import { CoverThumb } from './thumbs';
import { TitleInput } from './TitleInput';
import type { ProposalState, ShownProposal } from './useProposal';
import { countOf, momentOf } from './words';

type Props = {
  state: ProposalState;
  proposal: ShownProposal;
  draft: Draft;
  edits: Edits;
  /** Without it, nothing can be changed. */
  onEdit?: (editing: Editing) => void;
  onPickMore: () => unknown;
};

export function ProposalHead({ state, proposal, draft, edits, onEdit, onPickMore }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const short = useShort();
  const { change, restored } = state.choices;
  const isNew = !state.trail;
  const { photos } = proposal;
  const latest = photos.findLast(isDated);
  const title = draft.title?.trim() || proposal.title;
  const trail = { kind: 'trail', title, photos, saved: false } as const;
  const chooseCover = onEdit && (() => onEdit({ type: 'cover', layer: trail }));

  return (
    <View style={styles.head}>
      {isNew && !short && <TripBanner trail={trail} onChooseCover={chooseCover} />}
      {isNew && (
        <View style={styles.naming}>
          {short && (
            <Tap
              label={t('filing.cover.trail')}
              disabled={!chooseCover}
              onPress={chooseCover}
              style={styles.cover}>
              <CoverThumb layer={trail} size={56} />
              <View style={[styles.pencil, { backgroundColor: colors.overlay }]}>
                <Icon source="pencil-outline" size={14} color={colors.onOverlay} />
              </View>
            </Tap>
          )}
          <View style={styles.title}>
            <TitleInput
              value={draft.title ?? proposal.title}
              placeholder={proposal.title}
              editable={!!onEdit}
              onChange={(typed) => change({ title: typed })}
            />
          </View>
        </View>
      )}
      {onEdit && (
        <View style={styles.choices}>
          {proposal.target.mayAdd !== 'nothing' && (
            <FilterButton
              label={t('filing.proposal.grouping')}
              value={proposal.grouping}
              options={groupings.map((value) => ({
                value,
                label: t(`filing.proposal.by.${value}`),
              }))}
              onChange={edits.regroup}
            />
          )}
          {isNew && (
            <AudienceButton
              value={state.audience}
              onChange={state.chooseAudience}
              photos={photos}
              hiddenIds={draft.hiddenIds}
              onHiddenChange={(hiddenIds) => change({ hiddenIds })}
            />
          )}
          <OutlinedButton
            icon="image-plus"
            label={t('filing.proposal.pickMore')}
            onPress={onPickMore}>
            {t('filing.proposal.more')}
          </OutlinedButton>
        </View>
      )}
      {onEdit && restored && <RestoredNotice onDiscard={() => change(AS_PROPOSED)} />}
      {latest && (
        <Text aria-live="polite" variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {t('filing.proposal.lastTaken', {
            photos: countOf(photos),
            time: momentOf(latest),
          })}
        </Text>
      )}
      {onEdit && <ClockHints doubted={state.doubted} draft={draft} edits={edits} onEdit={onEdit} />}
      {onEdit && <UndatedHint proposal={proposal} onEdit={onEdit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: 12 },
  naming: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  cover: { borderRadius: 11 },
  pencil: { position: 'absolute', right: 2, bottom: 2, padding: 3, borderRadius: 10 },
  title: { flex: 1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

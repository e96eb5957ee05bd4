// Above a proposal's albums: the choices for the whole of it, and whatever needs a look.

import { isDated } from '@travel-memory/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { OutlinedButton } from '../../components/controls/FilterButton';
import { RestoredNotice } from '../../components/forms/RestoredNotice';
import { useShort } from '../../components/frame/layout';
import { Tap } from '../../components/controls/Tap';
import { useColors } from '../../theme';
import { BroughtAlong } from '../uploads';
import { ClockHints } from './cards/ClockHints';
import { GroupingButton } from './cards/GroupingButton';
import { TripBanner } from './cards/TripBanner';
import { UndatedHint } from './cards/UndatedHint';
import { AS_PROPOSED, type Draft } from './draft';
import type { Edits } from './edits';
import { AudienceButton } from './sheets/AudienceButton';
import type { Editing } from './sheets/EditSheet';
import { CoverThumb } from './thumbs';
import { TitleInput } from './TitleInput';
import { isShared } from './trails';
import type { ProposalState } from './useProposal';
import { countOf, momentOf } from './words';

type Props = {
  state: ProposalState;
  draft: Draft;
  edits: Edits;
  /** Without it, nothing can be changed. */
  onEdit?: (editing: Editing) => void;
  onPickMore: () => unknown;
};

export function ProposalHead({ state, draft, edits, onEdit, onPickMore }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const short = useShort();
  const { change, restored } = state.choices;
  const isNew = !state.trail;
  const { photos, trails, tripCount } = state;
  const only = trails.find(({ trip }) => !trip);
  const latest = photos.findLast(isDated);
  const trail = { kind: 'trail', title: only?.title ?? '', photos, saved: false } as const;
  const shared = useMemo(
    () => trails.filter(isShared).flatMap(({ proposal }) => proposal.photos),
    [trails],
  );
  const chooseCover = onEdit && (() => onEdit({ type: 'cover', layer: trail }));

  return (
    <View style={styles.head}>
      {!only && (
        <View>
          <Text role="heading" variant="titleLarge">
            {t('filing.trips.found', { count: trails.filter(({ trip }) => trip?.days).length })}
          </Text>
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {t('filing.trips.hint')}
          </Text>
        </View>
      )}
      {only && isNew && !short && <TripBanner trail={trail} onChooseCover={chooseCover} />}
      {only && isNew && (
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
              value={draft.title ?? only.proposal.title}
              placeholder={only.proposal.title}
              editable={!!onEdit}
              onChange={(typed) => change({ title: typed })}
            />
          </View>
        </View>
      )}
      {onEdit && (
        <View style={styles.choices}>
          {only && only.proposal.target.mayAdd !== 'nothing' && (
            <GroupingButton
              value={only.proposal.grouping}
              onChange={(next) => edits.regroup(only, next)}
            />
          )}
          {tripCount > 0 && (
            <OutlinedButton
              icon={only ? 'call-split' : 'call-merge'}
              onPress={() => edits.keepAsOne(!only)}>
              {only ? t('filing.trips.split', { count: tripCount }) : t('filing.trips.keepAsOne')}
            </OutlinedButton>
          )}
          {isNew && (
            <AudienceButton
              value={state.audience}
              onChange={state.chooseAudience}
              photos={shared}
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
      {only && latest && (
        <Text aria-live="polite" variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {t('filing.proposal.lastTaken', {
            photos: countOf(photos),
            time: momentOf(latest),
          })}
        </Text>
      )}
      {onEdit && <BroughtAlong draftId={state.draftId} />}
      {onEdit && <ClockHints doubted={state.doubted} draft={draft} edits={edits} onEdit={onEdit} />}
      {onEdit && only && <UndatedHint proposal={only.proposal} onEdit={onEdit} />}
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

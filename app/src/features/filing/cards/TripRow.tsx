// One of several proposed trails: ticked to be made, and opened to show and change its albums.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { OutlinedButton } from '../../../components/controls/FilterButton';
import { Tap } from '../../../components/controls/Tap';
import { joined } from '../../../services/format';
import { TOUCH_SIZE, useColors } from '../../../theme';
import type { Edits } from '../edits';
import type { Editing } from '../sheets/EditSheet';
import { CoverThumb } from '../thumbs';
import { isShared, isTicked, type ShownTrail } from '../trails';
import { countOf, periodOf } from '../words';
import { GroupingButton } from './GroupingButton';
import { UndatedHint } from './UndatedHint';

type Props = {
  trail: ShownTrail;
  open: boolean;
  othersAreShared: boolean;
  edits: Edits;
  onOpen: () => void;
  /** Without it, nothing can be changed. */
  onEdit?: (editing: Editing) => void;
};

const COVER = 64;

export function TripRow({ trail, open, othersAreShared, edits, onOpen, onEdit }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { title, proposal } = trail;
  const { photos } = proposal;
  const ticked = isTicked(trail);
  const layer = { kind: 'trail', title, photos, saved: false } as const;
  const detail = joined([
    ticked ? periodOf(photos, { year: !trail.trip?.days }) : t('filing.trips.leftOut'),
    countOf(photos),
    ticked && othersAreShared && !isShared(trail) && t('filing.trips.staysPrivate'),
  ]);
  const tint = ticked
    ? { backgroundColor: colors.draft, borderColor: colors.draft }
    : { borderColor: colors.outlineVariant };

  return (
    <View style={[styles.card, tint]}>
      <View style={styles.row}>
        <Tap
          role="checkbox"
          label={title}
          aria-checked={ticked}
          disabled={!onEdit}
          onPress={() => edits.tick(trail, !ticked)}
          style={styles.tick}>
          <Icon
            source={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={ticked ? colors.primary : colors.onSurfaceVariant}
          />
        </Tap>
        <Tap
          label={`${title}, ${detail}`}
          aria-expanded={open}
          disabled={!ticked}
          onPress={onOpen}
          style={[styles.row, styles.fill]}>
          <View style={!ticked && styles.faded}>
            <CoverThumb layer={layer} size={COVER} />
          </View>
          <View style={[styles.fill, styles.text]}>
            <Text variant="titleSmall" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
              {detail}
            </Text>
          </View>
          {ticked && (
            <Icon
              source={open ? 'chevron-up' : 'chevron-down'}
              size={22}
              color={colors.onSurfaceVariant}
            />
          )}
        </Tap>
      </View>
      {open && onEdit && (
        <View style={styles.inside}>
          <View style={styles.tools}>
            <GroupingButton
              value={proposal.grouping}
              onChange={(next) => edits.regroup(trail, next)}
            />
            <OutlinedButton
              icon="pencil-outline"
              label={t('filing.edit.renameNamed', { title })}
              onPress={() => onEdit({ type: 'renameTrip' })}>
              {t('filing.edit.rename')}
            </OutlinedButton>
            <OutlinedButton
              icon="image-outline"
              label={t('filing.cover.trail')}
              onPress={() => onEdit({ type: 'cover', layer })}>
              {t('filing.cover.short')}
            </OutlinedButton>
          </View>
          <UndatedHint proposal={proposal} onEdit={onEdit} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 12, paddingVertical: 8, paddingRight: 10, borderRadius: 16, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  tick: { width: TOUCH_SIZE, minHeight: COVER, alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.4 },
  text: { paddingLeft: 12, paddingRight: 4, gap: 2 },
  title: { fontSize: 15 },
  inside: { paddingLeft: 10, paddingTop: 6, gap: 6 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});

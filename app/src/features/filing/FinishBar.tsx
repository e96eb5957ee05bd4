// The proposal's main button, and whatever keeps it from being pressed.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { messageOf, useOnline } from '../../services/api';
import { useColors } from '../../theme';
import type { Draft } from './draft';
import { titleError } from './TitleInput';
import { isTicked } from './trails';
import type { ProposalState } from './useProposal';

type Props = { state: ProposalState; draft: Draft; pending: boolean; onFinish: () => void };

export function FinishBar({ state, draft, pending, onFinish }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const online = useOnline();
  const { trail, usable, readCount, photos, trails, complete, failed } = state;
  const unplaced = usable.length - photos.length;
  const ticked = trails.filter(isTicked);

  function describe() {
    const label = trail
      ? t('filing.proposal.add', { count: usable.length })
      : t('filing.proposal.create', { count: Math.max(1, ticked.length) });
    if (pending) return { label };
    if (draft.attempts.length > 0) {
      return {
        label: t('filing.proposal.finish'),
        fault: t('filing.proposal.unconfirmed'),
        onPress: onFinish,
      };
    }
    if (ticked.length === 0) return { label, note: t('filing.trips.noneTicked') };
    if (complete)
      return {
        label,
        onPress: ticked.some(({ title }) => titleError(title)) ? undefined : onFinish,
      };
    if (readCount < usable.length)
      return {
        label,
        note: t('filing.proposal.reading', { done: readCount, count: usable.length }),
      };
    if (!online && state.retiming) return { label, note: t('filing.clock.offline') };
    if (!online) return { label, note: t('filing.proposal.unplaced', { count: unplaced }) };
    if (!failed) return { label, note: unplaced > 0 ? t('filing.states.placing') : undefined };
    return {
      label: t('common.retry'),
      fault: messageOf(failed.error),
      onPress: () => failed.refetch(),
    };
  }

  const { label, note, fault, onPress } = describe();
  return (
    <View style={styles.bar}>
      {!!(fault ?? note) && (
        <Text
          role={fault ? 'alert' : undefined}
          variant="bodySmall"
          style={{ color: fault ? colors.error : colors.onSurfaceVariant }}>
          {fault ?? note}
        </Text>
      )}
      <Button mode="contained" loading={pending} disabled={!onPress} onPress={onPress}>
        {label}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 16, paddingVertical: 10, gap: 8 },
});

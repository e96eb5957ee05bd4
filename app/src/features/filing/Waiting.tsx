// What the proposal screen shows while there is no proposal, and why.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/states/EmptyState';
import { Loading } from '../../components/states/QueryState';
import { useGo } from '../../navigation/routes';
import { messageOf, useOnline } from '../../services/api';
import { holdItems, NEW_TRAIL_DRAFT, QueuedThumb } from '../uploads';
import type { ProposalState } from './useProposal';

type Props = { state: ProposalState; finishing: boolean; onPickMore: () => unknown };

const THUMBS = 8;

export function Waiting({ state, finishing, onPickMore }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const online = useOnline();
  const { items, usable, readCount, failed } = state;
  const count = usable.length;

  async function makeNewTrail() {
    await holdItems(
      items.map(({ id }) => id),
      NEW_TRAIL_DRAFT,
    );
    go.replace('Proposal');
  }

  function describe() {
    if (state.gone) {
      return {
        icon: 'eye-off-outline',
        title: t('filing.states.gone'),
        ...(count > 0 && {
          hint: t('filing.states.goneHint'),
          actions: [{ label: t('filing.states.makeNew'), onPress: makeNewTrail }],
        }),
      };
    }
    if (count === 0) {
      return {
        icon: 'image-multiple-outline',
        title: t('filing.states.empty'),
        hint: t('filing.states.emptyHint'),
        actions: [{ label: t('filing.proposal.pick'), icon: 'image-plus', onPress: onPickMore }],
      };
    }
    if (readCount < count) {
      const hint = t('filing.states.readingHint', { done: readCount, count });
      return { icon: 'image-search-outline', title: t('filing.states.reading'), hint };
    }
    if (!online) {
      return {
        icon: 'cloud-off-outline',
        title: t('filing.states.offline', { count }),
        hint: t('filing.states.offlineHint'),
        actions: [
          { label: t('filing.proposal.pickMore'), icon: 'image-plus', onPress: onPickMore },
        ],
      };
    }
    if (!failed) return { icon: 'map-marker-path', title: t('filing.states.placing') };
    return {
      icon: 'alert-circle-outline',
      title: t('filing.states.failed'),
      hint: messageOf(failed.error),
      actions: [{ label: t('common.retry'), onPress: failed.refetch }],
    };
  }

  if (!state.loaded || finishing) return <Loading />;
  return (
    <EmptyState {...describe()}>
      <View style={styles.thumbs}>
        {/* No picture is made until all are read. */}
        {usable.slice(0, readCount < count ? 0 : THUMBS).map((item) => (
          <QueuedThumb key={item.id} item={item} size={60} />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  thumbs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    maxWidth: 260,
    marginTop: 16,
  },
});

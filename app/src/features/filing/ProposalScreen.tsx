// Proposes sub-trails and albums for the picked photos, for a new trail or an existing one.

import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/Button';
import { joined } from '../../services/format';
import { Screen } from '../../components/frame/Screen';
import type { ScreenProps } from '../../navigation/routes';

import { DropZone, usePhotoPicker, useShowsQueue } from '../uploads';
import { RefusedFiles } from './cards/RefusedFiles';
import { FinishBar } from './FinishBar';
import { ProposalEditor } from './ProposalEditor';

import { useDiscard } from './useDiscard';
import { useFinish } from './useFinish';
import { useProposal } from './useProposal';
import { Waiting } from './Waiting';
import { countOf, periodOf } from './words';

export function ProposalScreen({ route }: ScreenProps<'Proposal'>) {
  const { t } = useTranslation();

  const pick = usePhotoPicker();
  const { trailId, subTrailId } = route.params ?? {};
  const state = useProposal(trailId, subTrailId);
  const finish = useFinish(state, subTrailId);
  const discard = useDiscard(state);
  useShowsQueue(true);

  const { draftId, items, usable, photos, trails, trail, gone } = state;
  const { draft, undo, change } = state.choices;
  const shown = !gone && trails.length > 0 && draft;
  const sent = !!draft?.attempts.length || finish.isPending;
  const pickMore = () => pick({ draftId });

  const addTitle = trail
    ? t('filing.proposal.addTitle', { title: trail.title })
    : t('filing.proposal.addTitleUnknown');

  return (
    <Screen
      title={trailId ? addTitle : t('filing.proposal.newTitle', { count: trails.length || 1 })}
      subtitle={joined([
        usable.length > 0 && countOf(usable),
        !!shown && periodOf(photos, { year: true }),
      ])}
      loading={state.busy}
      actions={
        <>
          {undo && !gone && !sent && (
            <IconButton icon="undo" label={t('filing.edit.undo')} onPress={() => change(undo)} />
          )}
          {items.length > 0 && (
            <IconButton
              icon="trash-can-outline"
              label={t('filing.edit.discard')}
              disabled={finish.isPending}
              onPress={discard}
            />
          )}
        </>
      }
      scroll={!shown}
      padded={!shown}
      footer={
        shown && (
          <FinishBar
            state={state}
            draft={shown}
            pending={finish.isPending}
            onFinish={() => finish.run()}
          />
        )
      }>
      <DropZone destination={sent || gone ? null : { draftId }} />
      {shown ? (
        <ProposalEditor
          state={state}
          draft={shown}
          sending={finish.isPending}
          onPickMore={pickMore}
        />
      ) : (
        <>
          <Waiting state={state} finishing={finish.isPending} onPickMore={pickMore} />
          <RefusedFiles items={items} />
        </>
      )}
    </Screen>
  );
}

// At the start and when the connection returns, offers the proposal for photos that wait for one.

import { useEffect, useEffectEvent, useRef } from 'react';
import { toast } from '../../services/notices';
import { t } from '../../i18n';
import { useGo } from '../../navigation/routes';
import { useOnline } from '../../services/api';
import { isQueueInView, onDraftEmptied, useQueueLoaded } from '../uploads';
import { takeBack } from './attempts';
import { abandonDraft } from './draft';
import { proposalParams, useHeldPhotos } from './held';

export function FilingHost() {
  const go = useGo();
  const online = useOnline();
  const loaded = useQueueLoaded();
  const wasOnline = useRef(online);
  const newest = useHeldPhotos().at(-1);

  const offer = useEffectEvent((why: 'waiting' | 'online') => {
    if (!newest || isQueueInView()) return;
    const [draftId, items] = newest;
    toast(t(`filing.held.${why}`, { count: items.length }), {
      label: t('filing.held.review'),
      onPress: () => go.navigate('Proposal', proposalParams(draftId)),
    });
  });

  useEffect(() => {
    if (online && !wasOnline.current) offer('online');
    wasOnline.current = online;
  }, [online]);

  useEffect(() => {
    if (loaded) offer('waiting');
  }, [loaded]);

  useEffect(() => onDraftEmptied((draftId) => abandonDraft(draftId, takeBack)), []);
  return null;
}

// Mounted once while someone is signed in: runs their queue, and reports on it wherever they are.

import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { toast } from '../../services/notices';
import { setBarProgress } from '../../components/frame/progress';
import { refreshContent } from '../../data/cache';
import { t } from '../../i18n';
import { useGo } from '../../navigation/routes';
import { onSignOut, useAccount, useOnline } from '../../services/api';
import { watchCancellations } from '../../services/cancellations';
import { joined } from '../../services/format';
import { AccessExplainer } from './AccessExplainer';
import { isQueueInView } from './inView';
import { clearPickedCopies } from './pick/copies';
import { forgetItems, wipeQueue } from './queue/actions';
import { albumOf, isUnfinished, tally } from './queue/item';
import { resume, runQueue } from './queue/runner';
import { queue, shown } from './queue/state';

/** Long enough to read how a batch ended. */
const FINISHED_STAY_MS = 10_000;

onSignOut({
  warning: () => {
    const unsent = queue.getState().items.filter(isUnfinished);
    const previews = unsent.filter(({ photoId }) => photoId).length;
    if (unsent.length === 0) return undefined;
    return joined(
      [
        t('uploads.signOutWarning', { count: unsent.length }),
        previews > 0 && t('uploads.signOutPreviews', { count: previews }),
      ],
      ' ',
    );
  },
  wipe: wipeQueue,
});

function clearFinished() {
  const finished = shown.getState().items.filter(({ state }) => state === 'ready');
  void forgetItems(finished.map(({ id }) => id));
}

const review = (go: ReturnType<typeof useGo>) => ({
  label: t('uploads.review'),
  onPress: () => go.navigate('Uploads'),
});

export function UploadsHost() {
  const accountId = useAccount().id;
  const online = useOnline();
  const go = useGo();
  const { underWay, ready, duplicates, failed, needAlbum, progress } = useStore(
    shown,
    // A proposal lists the files that it refused, so they are not announced at every start.
    useShallow(({ items }) => tally(items.filter(albumOf))),
  );
  const idle = underWay === 0;

  useEffect(() => {
    resume(online);
    const listener = AppState.addEventListener('change', () => resume(online));
    return () => listener.remove();
  }, [online]);

  useEffect(() => runQueue(accountId), [accountId]);
  useEffect(() => watchCancellations(refreshContent), [accountId, online]);
  // Any that are there now were left when the app was closed or a session ended.
  useEffect(clearPickedCopies, []);

  const loaded = useStore(shown, (state) => state.loaded);
  const announceWaiting = useEffectEvent(() => {
    if (!online && underWay > 0 && !isQueueInView())
      toast(t('uploads.headline.offline', { count: underWay }), review(go));
  });
  useEffect(() => {
    if (loaded) announceWaiting();
  }, [loaded, online]);

  useEffect(() => setBarProgress(progress ?? null), [progress]);
  useEffect(() => () => setBarProgress(null), []);

  useEffect(() => {
    if (!idle || ready === 0) return;
    const timer = setTimeout(clearFinished, FINISHED_STAY_MS);
    return () => clearTimeout(timer);
  }, [idle, ready]);

  useEffect(() => {
    if (!idle) return;
    // An album that is gone takes its panel with it, so this one is always said.
    if (needAlbum) toast(t('uploads.needAlbumToast', { count: needAlbum }), review(go));
    else if (isQueueInView()) return;
    else if (failed) toast(t('uploads.failedToast', { count: failed }), review(go));
    else if (duplicates) toast(t('uploads.duplicatesToast', { count: duplicates }), review(go));
  }, [idle, needAlbum, failed, duplicates, go]);

  // Last, because it takes the place of the other notices.
  const lost = useStore(shown, (state) => state.lost);
  useEffect(() => {
    const [name] = lost;
    const counts = { count: lost.length, others: lost.length - 1 };
    if (name) toast(t('uploads.lostToast', { name, ...counts }), review(go));
  }, [lost, go]);

  return <AccessExplainer />;
}

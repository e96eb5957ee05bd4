// Asks a co-editor who is leaving whether their photos and notes stay or go.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { ChoiceRow } from '../../components/controls/ChoiceRow';
import { toast } from '../../services/notices';
import { QueryState } from '../../components/states/QueryState';
import { Sheet } from '../../components/overlays/Sheet';
import { useAction } from '../../data/action';
import { leave, type SharedScope } from '../../data/invites';
import { useJourney } from '../../data/journey';
import { useNotes } from '../../data/notes';
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';

type Props = {
  scope: SharedScope;
  trailId: string;
  title: string;
  /** They co-edit the whole trail, and leave one of its albums. */
  endsWholeTrail: boolean;
  onDismiss: () => void;
};

export function LeaveSheet({ scope, trailId, title, endsWholeTrail, onDismiss }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const me = useAccount();
  const journey = useJourney(scope);
  const [removePhotos, setRemovePhotos] = useState(false);
  const notes = useNotes(trailId);
  const photoCount = journey.data?.filter(({ uploaderId }) => uploaderId === me.id).length ?? 0;
  const noteCount =
    notes.data?.filter(
      ({ authorId, albumId }) =>
        authorId === me.id && (scope.kind === 'trail' || albumId === scope.id),
    ).length ?? 0;
  const [first, last] = [
    photoCount > 0 && t('sharing.leave.myPhotos', { count: photoCount }),
    noteCount > 0 && t('sharing.leave.myNotes', { count: noteCount }),
  ].flatMap((thing) => thing || []);
  const things = last ? t('layers.and', { first, last }) : first;
  const leaving = useAction({
    mutationFn: () => leave(scope, removePhotos),
    onSuccess() {
      onDismiss();
      // The screens beneath may show a trail that is now out of sight.
      go.popToTop();
      toast(t('sharing.leave.done', { title }));
    },
  });

  return (
    <Sheet
      visible
      title={t('sharing.leave.title', { title })}
      onDismiss={onDismiss}
      footer={
        <Button
          mode="contained"
          disabled={!journey.data || !notes.data || leaving.isPending}
          onPress={() => leaving.run()}>
          {t('sharing.leave.confirm')}
        </Button>
      }>
      <Text variant="bodyMedium">
        {t(endsWholeTrail ? 'sharing.leave.narrows' : 'sharing.leave.message')}
      </Text>
      <QueryState<unknown> query={journey.data ? notes : journey}>
        {() =>
          !!things && (
            <View role="radiogroup" aria-label={t('sharing.leave.photos')}>
              <ChoiceRow
                radio
                icon="image-multiple-outline"
                label={t('sharing.leave.keep', { things })}
                hint={t('sharing.leave.keepHint')}
                checked={!removePhotos}
                onPress={() => setRemovePhotos(false)}
              />
              <ChoiceRow
                radio
                icon="delete-outline"
                label={t('sharing.leave.remove', { things })}
                hint={t('sharing.leave.removeHint')}
                checked={removePhotos}
                onPress={() => setRemovePhotos(true)}
              />
            </View>
          )
        }
      </QueryState>
    </Sheet>
  );
}

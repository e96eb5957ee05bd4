// Asks a co-editor who is leaving whether their photos stay or go.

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
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';

type Props = {
  scope: SharedScope;
  title: string;
  /** They co-edit the whole trail, and leave one of its albums. */
  endsWholeTrail: boolean;
  onDismiss: () => void;
};

export function LeaveSheet({ scope, title, endsWholeTrail, onDismiss }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const me = useAccount();
  const journey = useJourney(scope);
  const [removePhotos, setRemovePhotos] = useState(false);
  const count = journey.data?.filter(({ uploaderId }) => uploaderId === me.id).length ?? 0;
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
          disabled={!journey.data || leaving.isPending}
          onPress={() => leaving.run()}>
          {t('sharing.leave.confirm')}
        </Button>
      }>
      <Text variant="bodyMedium">
        {t(endsWholeTrail ? 'sharing.leave.narrows' : 'sharing.leave.message')}
      </Text>
      <QueryState query={journey}>
        {() =>
          count > 0 && (
            <View role="radiogroup" aria-label={t('sharing.leave.photos')}>
              <ChoiceRow
                radio
                icon="image-multiple-outline"
                label={t('sharing.leave.keep', { count })}
                hint={t('sharing.leave.keepHint')}
                checked={!removePhotos}
                onPress={() => setRemovePhotos(false)}
              />
              <ChoiceRow
                radio
                icon="delete-outline"
                label={t('sharing.leave.remove', { count })}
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

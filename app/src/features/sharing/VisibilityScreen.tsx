// Changes who can see a trail.

import { hasCoEditors } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { Screen } from '../../components/frame/Screen';
import { useAction } from '../../data/action';
import { editLayer } from '../../data/layers';
import { useGo, type ScreenProps } from '../../navigation/routes';
import { FooterButton } from './FooterButton';
import { audienceOf, settled, type Audience } from './levels';
import { OwnerGate } from './OwnerGate';
import { VisibilityPicker } from './VisibilityPicker';

export function VisibilityScreen({ route }: ScreenProps<'Visibility'>) {
  const { t } = useTranslation();
  const go = useGo();
  const scope = { kind: 'trail', id: route.params.id } as const;
  const title = t('sharing.visibility');
  // No draft: a level that was never saved must not look like the one in force.
  const [chosen, setChosen] = useState<Audience>();
  const save = useAction({
    mutationFn: async () => chosen && editLayer(scope, settled(chosen)),
    onSuccess: () => go.goBack(),
  });

  return (
    <OwnerGate title={title} scope={scope}>
      {({ trail, albums }) => (
        <Screen
          title={title}
          subtitle={trail.title}
          scroll
          padded
          footer={
            <FooterButton busy={save.isPending} onPress={() => save.run()}>
              {t('common.save')}
            </FooterButton>
          }>
          <Text variant="bodyMedium">
            {t('sharing.inherited')}
            {hasCoEditors({ trail, albums }) && ` ${t('sharing.coEditorsAreTold')}`}
          </Text>
          <VisibilityPicker
            trailId={trail.id}
            value={chosen ?? audienceOf(trail)}
            onChange={setChosen}
          />
        </Screen>
      )}
    </OwnerGate>
  );
}

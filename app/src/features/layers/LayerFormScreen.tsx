// Creates or edits a trail, a sub-trail or an album. Loads what the form is about first.

import type { Scope } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { NotAvailable } from '../../components/states/QueryState';
import { Screen } from '../../components/frame/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { OwnerGate } from '../sharing';
import { LayerForm } from './LayerForm';

export function LayerFormScreen({ route }: ScreenProps<'LayerForm'>) {
  const { t } = useTranslation();
  const { kind, id, parentId } = route.params;
  const title = t(`layers.${id ? 'edit' : 'new'}.${kind}`);
  const form = { kind, title };
  const key = [kind, id, parentId].join();
  if (kind === 'trail' && !id) return <LayerForm key={key} {...form} />;

  const parent: Scope = { kind: kind === 'album' ? 'subTrail' : 'trail', id: parentId ?? '' };
  if (!id && !parentId) {
    return (
      <Screen title={title}>
        <NotAvailable />
      </Screen>
    );
  }
  return (
    <OwnerGate title={title} scope={id ? { kind, id } : parent}>
      {(_, layer) => <LayerForm key={key} {...form} {...(id ? { layer } : { parent: layer })} />}
    </OwnerGate>
  );
}

// Loads the trail behind a screen that is for its owner, and tells anyone else so.

import type { Layer, Outline, Scope } from '@travel-memory/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryState } from '../../components/states/QueryState';
import { Screen } from '../../components/frame/Screen';
import { layerOf, useOutline } from '../../data/outline';
import { hasStatus, useAccount } from '../../services/api';

type Props = {
  title: string;
  scope: Scope;
  /** Draws its own `Screen`. */
  children: (outline: Outline, layer: Layer) => ReactNode;
};

export function OwnerGate({ title, scope, children }: Props) {
  const { t } = useTranslation();
  const me = useAccount();
  const query = useOutline(scope);
  const outline = hasStatus(query.error, 404) ? undefined : query.data;
  const layer = outline && layerOf(outline, scope);
  if (outline && layer?.ownerId === me.id) return children(outline, layer);
  return (
    <Screen title={title}>
      <QueryState query={query}>
        {() => <EmptyState icon="lock-outline" title={t('sharing.onlyOwner')} />}
      </QueryState>
    </Screen>
  );
}

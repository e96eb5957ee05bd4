// Loads the trail behind a screen that is for its owner, and tells anyone else so.

import type { Layer, Outline, Scope } from '@travel-memory/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryState } from '../../components/states/QueryState';
import { Screen } from '../../components/frame/Screen';
import { layerOf, outlineQuery } from '../../data/outline';
import { useRead } from '../../data/read';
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
  // These screens edit, so a copy of a few seconds ago is not fresh enough.
  const query = useRead({ ...outlineQuery(scope), refetchOnMount: 'always' });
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

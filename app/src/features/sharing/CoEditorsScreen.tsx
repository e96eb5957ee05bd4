// Who co-edits an album or a whole trail, with the owner's ways to invite and remove people.

import { limits, type Outline } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { confirm } from '../../services/notices';
import { PersonRow } from '../../components/lists/PersonRow';
import { QueryState } from '../../components/states/QueryState';
import { Screen } from '../../components/frame/Screen';
import { useAction } from '../../data/action';
import { revokeEditor, useCoEditors, type SharedScope } from '../../data/invites';
import { useGo, type ScreenProps } from '../../navigation/routes';
import { useColors } from '../../theme';
import { FooterButton } from './FooterButton';
import { InviteSheet } from './InviteSheet';
import { OwnerGate } from './OwnerGate';
import { standingsOf, type Standing } from './standing';

type Props = { scope: SharedScope; outline: Outline; name: string };

function StandingRow({ scope, standing }: { scope: SharedScope; standing: Standing }) {
  const { t } = useTranslation();
  const go = useGo();
  const { person, description, edits } = standing;
  const name = person.displayName;
  const narrows = scope.kind === 'album' && standing.wholeTrail;
  const action = edits ? 'remove' : 'withdraw';
  const revoke = useAction({
    async mutationFn() {
      const question = {
        title: t('sharing.coEditors.removeTitle', { name }),
        message: t(`sharing.coEditors.${narrows ? 'removeNarrows' : 'removeMessage'}`),
        confirmLabel: t('sharing.coEditors.remove'),
        destructive: true,
      };
      if ((!edits && !narrows) || (await confirm(question))) await revokeEditor(scope, person.id);
    },
  });
  return (
    <PersonRow
      person={person}
      description={description}
      onPress={() => go.push('Profile', { id: person.id })}
      right={
        <Button
          compact
          accessibilityLabel={t(`sharing.coEditors.${action}Label`, { name })}
          onPress={() => revoke.run()}>
          {t(`sharing.coEditors.${action}`)}
        </Button>
      }
    />
  );
}

function CoEditors({ scope, outline, name }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [inviting, setInviting] = useState(false);
  const query = useCoEditors(outline.trail.id);
  const standings = standingsOf(query.data ?? [], scope, outline);
  const about = t(`sharing.coEditors.about.${scope.kind}`);
  const most = limits.editorsPerAlbum;
  const full = standings.filter(({ complete }) => complete).length >= most;

  function body() {
    if (standings.length === 0)
      return (
        <EmptyState
          icon="account-multiple-plus-outline"
          title={t('sharing.coEditors.none')}
          hint={about}
        />
      );
    return (
      <>
        <Text variant="bodyMedium" style={styles.note}>
          {about}
        </Text>
        {standings.map((standing) => (
          <StandingRow key={standing.person.id} scope={scope} standing={standing} />
        ))}
        <Text variant="bodySmall" style={[styles.note, { color: colors.onSurfaceVariant }]}>
          {t('sharing.coEditors.seats', { most })}
        </Text>
      </>
    );
  }

  return (
    <Screen
      title={t('sharing.coEditors.title')}
      subtitle={name}
      scroll
      footer={
        query.data &&
        !full && (
          <FooterButton icon="account-plus-outline" onPress={() => setInviting(true)}>
            {t('sharing.coEditors.invite')}
          </FooterButton>
        )
      }>
      <QueryState query={query}>{body}</QueryState>
      {inviting && (
        <InviteSheet scope={scope} standings={standings} onDismiss={() => setInviting(false)} />
      )}
    </Screen>
  );
}

export function CoEditorsScreen({ route: { params } }: ScreenProps<'CoEditors'>) {
  const { t } = useTranslation();
  return (
    <OwnerGate title={t('sharing.coEditors.title')} scope={params}>
      {(outline, layer) => <CoEditors scope={params} outline={outline} name={layer.title} />}
    </OwnerGate>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 16, paddingVertical: 12 },
});

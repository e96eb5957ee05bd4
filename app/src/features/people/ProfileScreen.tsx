// A profile: the user's own as the Profile tab, or anyone's by id.

import type { Profile } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/Button';
import { confirm, toast } from '../../services/notices';
import { PopupMenu } from '../../components/controls/PopupMenu';
import { QueryState } from '../../components/states/QueryState';
import { Screen } from '../../components/frame/Screen';
import { useProfile, useSetBlocked } from '../../data/people';
import { useGo, type ScreenProps } from '../../navigation/routes';
import { useAccount } from '../../services/api';
import { NotificationBell } from '../notifications';
import { ProfileTrails } from './ProfileTrails';

function BlockMenu({ profile: { id, displayName: name } }: { profile: Profile }) {
  const { t } = useTranslation();
  const go = useGo();
  const blocking = useSetBlocked();
  const block = async () => {
    const sure = await confirm({
      title: t('people.blockTitle', { name }),
      message: t('people.blockMessage'),
      confirmLabel: t('people.block'),
      destructive: true,
    });
    if (!sure || !(await blocking.run({ id, blocked: true }))) return;
    toast(t('people.blocked', { name }));
    // The screens beneath may be this person's trail or conversation.
    go.popToTop();
  };
  return (
    <PopupMenu
      items={[{ label: t('people.block'), icon: 'cancel', destructive: true, onPress: block }]}
    />
  );
}

export function ProfileScreen({ route }: ScreenProps<'Profile' | 'Me'>) {
  const { t } = useTranslation();
  const go = useGo();
  const me = useAccount().id;
  const id = route.params?.id ?? me;
  const own = id === me;
  const query = useProfile(id);

  const actions = own ? (
    <>
      <NotificationBell />
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => go.navigate('Settings')}
      />
    </>
  ) : (
    query.data && !query.isError && <BlockMenu profile={query.data} />
  );

  return (
    <Screen title={t('people.profile')} actions={actions}>
      <QueryState query={query}>
        {(profile) => <ProfileTrails profile={profile} own={own} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}

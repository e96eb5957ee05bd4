// The Messages tab: every conversation, latest first.

import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/frame/Screen';
import { useConversations } from '../../data/chat';
import { useGo } from '../../navigation/routes';
import { ConversationRow } from './ConversationRow';

export function MessagesScreen() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Screen title={t('chat.title')}>
      <PagedList
        query={useConversations()}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        empty={
          <EmptyState
            icon="message-outline"
            title={t('chat.empty')}
            hint={t('chat.emptyHint')}
            actions={[
              {
                label: t('people.findPeople'),
                icon: 'magnify',
                onPress: () => go.navigate('Search'),
              },
            ]}
          />
        }
      />
    </Screen>
  );
}

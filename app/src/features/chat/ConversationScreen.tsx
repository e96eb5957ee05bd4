// The Conversation screen.

import { Screen } from '../../components/Screen';

export const ConversationScreen = () => <Screen title="Conversation" />;

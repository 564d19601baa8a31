import MessageCircle from 'lucide-react-native/icons/message-circle';

import { ChatOverlay } from '@/components/chat/ChatOverlay';
import { UnreadChatsBadge } from '@/components/chat/UnreadChatsBadge';
import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { ChatRouteParams } from '@/routes/chat';
import { AddChatMembersScreen } from '@/screens/chat/AddChatMembersScreen';
import { ChatListScreen } from '@/screens/chat/ChatListScreen';
import { ConversationInfoScreen } from '@/screens/chat/ConversationInfoScreen';
import { ConversationScreen } from '@/screens/chat/ConversationScreen';
import { MessageContextScreen } from '@/screens/chat/MessageContextScreen';
import { MessageSearchScreen } from '@/screens/chat/MessageSearchScreen';
import { NewChatScreen } from '@/screens/chat/NewChatScreen';
import { SharedFilesScreen } from '@/screens/chat/SharedFilesScreen';
import { BlockedPeopleScreen } from '@/screens/moderation/BlockedPeopleScreen';
import { ModerationListScreen } from '@/screens/moderation/ModerationListScreen';
import { StudentSocialSettingsScreen } from '@/screens/moderation/StudentSocialSettingsScreen';

export const chatNavigation: DomainNavigation<ChatRouteParams> = {
  screens: {
    NewChat: { getComponent: () => NewChatScreen, path: 'chats/new', options: MODAL_OPTIONS },
    Conversation: { getComponent: () => ConversationScreen, path: 'chats/:conversationId' },
    ConversationInfo: { getComponent: () => ConversationInfoScreen },
    AddChatMembers: { getComponent: () => AddChatMembersScreen, options: MODAL_OPTIONS },
    MessageSearch: { getComponent: () => MessageSearchScreen },
    MessageContext: { getComponent: () => MessageContextScreen },
    SharedFiles: { getComponent: () => SharedFilesScreen },
    BlockedPeople: { getComponent: () => BlockedPeopleScreen, path: 'blocked' },
    ModerationList: { getComponent: () => ModerationListScreen, path: 'moderation' },
    StudentSocialSettings: {
      getComponent: () => StudentSocialSettingsScreen,
      path: 'moderation/settings',
    },
  },
  tabs: {
    ChatList: {
      getComponent: () => ChatListScreen,
      path: 'chats',
      icon: MessageCircle,
      Badge: UnreadChatsBadge,
    },
  },
  Overlay: ChatOverlay,
};

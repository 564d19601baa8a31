export type ChatRouteParams = {
  NewChat: undefined;
  Conversation: { conversationId: string };
  ConversationInfo: { conversationId: string };
  AddChatMembers: { conversationId: string };
  MessageSearch: { conversationId: string };
  MessageContext: { conversationId: string; sequence: number };
  SharedFiles: { conversationId: string };
  BlockedPeople: undefined;
  ModerationList: undefined;
  StudentSocialSettings: undefined;
};

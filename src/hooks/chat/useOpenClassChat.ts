import { useNavigation } from '@react-navigation/native';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { openClassConversationMutation } from '@/services/api/generated/@tanstack/react-query.gen';

/** Opens the class's group, which the first call creates. Its members are the class's. */
export const useOpenClassChat = (classId: string) => {
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const { mutate, isPending } = useApiMutation({
    ...openClassConversationMutation(),
    onSuccess: ({ id }) => navigation.navigate('Conversation', { conversationId: id }),
  });

  return { openClassChat: () => mutate({ path: { orgId, classId } }), isPending };
};

import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/organisations/MemberPicker';
import { Banner, Button, Screen } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useContactRoles, useConversationQuery } from '@/hooks/chat/useChatQueries';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import type { ScreenProps } from '@/routes';
import { addConversationMembersMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { toggleItem } from '@/utils/collections';

export const AddChatMembersScreen = ({ navigation, route }: ScreenProps<'AddChatMembers'>) => {
  const { t } = useTranslation('chat');
  const { conversationId } = route.params;
  const path = { orgId: useMembership().orgId, conversationId };
  const conversation = useConversationQuery(conversationId).data;
  const contactRoles = useContactRoles();
  const [userIds, setUserIds] = useState<string[]>([]);
  const allowLeave = useDiscardGuard(userIds.length > 1);
  const addition = useApiMutation({
    ...addConversationMembersMutation(),
    onSuccess: () => {
      allowLeave();
      navigation.goBack();
    },
  });

  return (
    <Screen
      variant="modal"
      title={t('addMembers.title')}
      subtitle={conversation?.name}
      footer={
        <Button
          fill
          label={t('addMembers.action')}
          isDisabled={userIds.length === 0}
          isBusy={addition.isPending}
          onPress={() => addition.mutate({ path, body: { userIds } })}
        />
      }
    >
      <MemberPicker
        roles={contactRoles}
        selectedIds={userIds}
        lockedIds={conversation?.members.map(member => member.id)}
        onToggle={member => setUserIds(toggleItem(userIds, member.id))}
        header={<Banner tone="blue" icon={Info} title={t('addMembers.historyNotice')} />}
      />
    </Screen>
  );
};

import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/organisations/MemberPicker';
import { Button, Chip, ChipRow, FormTextField, Screen, Sheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useContactRoles } from '@/hooks/chat/useChatQueries';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ScreenProps } from '@/routes';
import { createConversationMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { Member } from '@/services/api/generated/types.gen';
import { zConversationRename } from '@/services/api/generated/zod.gen';
import { getGivenName } from '@/utils/text';

export const NewChatScreen = ({ navigation }: ScreenProps<'NewChat'>) => {
  const { t } = useTranslation('chat');
  const { orgId, userId } = useMembership();
  const contactRoles = useContactRoles();
  const id = useClientId();
  const [members, setMembers] = useState<Member[]>([]);
  const [isNaming, setIsNaming] = useState(false);
  const { form, showRefusal } = useValidatedForm(zConversationRename, { name: '' });
  const isGroup = members.length > 1;
  const allowLeave = useDiscardGuard(isGroup);
  const creation = useApiMutation({
    ...createConversationMutation(),
    showRefusal,
    onSuccess: conversation => {
      setIsNaming(false);
      allowLeave();
      navigation.replace('Conversation', { conversationId: conversation.id });
    },
  });
  const memberIds = members.map(member => member.id);

  const toggleMember = (member: Member) =>
    setMembers(
      memberIds.includes(member.id)
        ? members.filter(other => other.id !== member.id)
        : [...members, member]
    );

  const createChat = (name?: string) =>
    creation.mutate({ path: { orgId }, body: { id, memberIds, name } });

  return (
    <Screen
      variant="modal"
      title={t('newChat.title')}
      subtitle={t('newChat.hint')}
      footer={
        <Button
          fill
          label={isGroup ? t('newChat.group', { count: members.length + 1 }) : t('newChat.start')}
          isDisabled={members.length === 0}
          isBusy={creation.isPending}
          onPress={() => (isGroup ? setIsNaming(true) : createChat())}
        />
      }
    >
      <MemberPicker
        roles={contactRoles}
        selectedIds={memberIds}
        lockedIds={[userId]}
        onToggle={toggleMember}
        header={
          members.length > 0 && (
            <ChipRow>
              {members.map(member => (
                <Chip
                  key={member.id}
                  isSelected
                  icon={X}
                  label={getGivenName(member.displayName)}
                  onPress={() => toggleMember(member)}
                />
              ))}
            </ChipRow>
          )
        }
      />
      <Sheet title={t('newChat.nameTitle')} isOpen={isNaming} onClose={() => setIsNaming(false)}>
        <FormTextField control={form.control} name="name" label={t('groupName')} />
        <Button
          label={t('newChat.create')}
          isBusy={creation.isPending}
          onPress={form.handleSubmit(({ name }) => createChat(name))}
        />
      </Sheet>
    </Screen>
  );
};

import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { removeConversationMemberMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ConversationDetail, Member } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';
import { joinDetails } from '@/utils/text';

const MEMBER_BATCH_SIZE = 50;

export const GroupMembers = ({ conversation }: { conversation: ConversationDetail }) => {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const { orgId, userId } = useMembership();
  const { id: conversationId, members, ownerId, allowedActions } = conversation;
  const removal = useApiMutation(removeConversationMemberMutation());
  const [shownCount, setShownCount] = useState(MEMBER_BATCH_SIZE);

  const confirmRemoval = async (member: Member) => {
    const isConfirmed = await askConfirmation({
      title: t('info.removeMember', { name: member.displayName }),
      message: t('info.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ path: { orgId, conversationId, userId: member.id } });
  };

  return (
    <>
      <SectionHeader title={t('info.members')} />
      <RowGroup>
        {allowedActions.includes('addMembers') && (
          <ListRow
            title={t('addMembers.title')}
            leading={<IconTile icon={UserPlus} tone="cyan" />}
            onPress={() => navigation.navigate('AddChatMembers', { conversationId })}
          />
        )}
        {members.slice(0, shownCount).map(member => (
          <ListRow
            key={member.id}
            title={member.displayName}
            subtitle={joinDetails(
              t(`common:roles.${member.role}`),
              member.id === ownerId && t('info.owner'),
              member.id === userId && t('you')
            )}
            leading={<Avatar person={member} />}
            onPress={() => navigation.navigate('DiscoverProfile', { userId: member.id })}
            actions={
              allowedActions.includes('removeMembers') &&
              member.id !== userId && (
                <IconButton
                  icon={UserMinus}
                  label={t('info.removeMember', { name: member.displayName })}
                  color="mutedText"
                  onPress={() => confirmRemoval(member)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {members.length > shownCount && (
        <Button
          variant="outline"
          label={t('info.showMore')}
          onPress={() => setShownCount(shownCount + MEMBER_BATCH_SIZE)}
        />
      )}
    </>
  );
};

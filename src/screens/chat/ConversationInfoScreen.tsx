import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationAvatar } from '@/components/chat/ConversationAvatar';
import { ConversationSubtitle } from '@/components/chat/ConversationSubtitle';
import { GroupMembers } from '@/components/chat/GroupMembers';
import { RenameGroupSheet } from '@/components/chat/RenameGroupSheet';
import {
  Button,
  Card,
  Column,
  IconTile,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollContent,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useConversationQuery } from '@/hooks/chat/useChatQueries';
import { useBlocking } from '@/hooks/moderation/useBlocking';
import type { ScreenProps } from '@/routes';
import {
  muteConversationMutation,
  removeConversationMemberMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { ConversationDetail } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';

export const ConversationInfoScreen = ({ navigation, route }: ScreenProps<'ConversationInfo'>) => {
  const { t } = useTranslation('chat');
  const { orgId, userId } = useMembership();
  const { conversationId } = route.params;
  const path = { orgId, conversationId };
  const query = useConversationQuery(conversationId);
  const { confirmBlock, unblockPerson } = useBlocking();
  const [isRenaming, setIsRenaming] = useState(false);
  const mute = useApiMutation({ ...muteConversationMutation(), onSuccess: () => query.refetch() });
  const departure = useApiMutation({
    ...removeConversationMemberMutation(),
    onSuccess: () => navigation.popTo('Tabs', { screen: 'ChatList' }),
  });

  const confirmLeave = async () => {
    const isConfirmed = await askConfirmation({
      title: t('info.leaveTitle'),
      message: t('info.leaveMessage'),
      confirmLabel: t('info.leave'),
      isDestructive: true,
    });
    if (isConfirmed) departure.mutate({ path: { ...path, userId } });
  };

  const renderInfo = (conversation: ConversationDetail) => {
    const { partner, allowedActions } = conversation;
    return (
      <>
        <Card>
          <Column align="center" gap="sm">
            <ConversationAvatar conversation={conversation} size={76} />
            <Column align="center" gap="none">
              <Text variant="header" align="center">
                {conversation.name}
              </Text>
              <ConversationSubtitle conversation={conversation} />
              {conversation.learningArea && (
                <Text variant="secondary" align="center">
                  {t('info.classNotice')}
                </Text>
              )}
            </Column>
            {allowedActions.includes('rename') && (
              <Button
                variant="outline"
                isCompact
                icon={Pencil}
                label={t('info.rename')}
                onPress={() => setIsRenaming(true)}
              />
            )}
          </Column>
        </Card>
        <RowGroup>
          <ListRow
            title={t('search.title')}
            leading={<IconTile icon={Search} tone="blue" size={36} />}
            onPress={() => navigation.navigate('MessageSearch', { conversationId })}
          />
          <ListRow
            title={t('files.title')}
            leading={<IconTile icon={FolderOpen} tone="amber" size={36} />}
            onPress={() => navigation.navigate('SharedFiles', { conversationId })}
          />
          {partner && (
            <ListRow
              title={t('info.profile')}
              leading={<IconTile icon={UserRound} tone="green" size={36} />}
              onPress={() => navigation.navigate('DiscoverProfile', { userId: partner.id })}
            />
          )}
          <SwitchRow
            title={t('info.mute')}
            leading={<IconTile icon={BellOff} tone="purple" size={36} />}
            value={mute.isPending ? mute.variables.body.isMuted : conversation.isMuted}
            onChange={isMuted => mute.mutate({ path, body: { isMuted } })}
          />
        </RowGroup>
        {!partner && <GroupMembers conversation={conversation} />}
        {allowedActions.includes('leave') && (
          <Button
            variant="danger"
            icon={LogOut}
            label={t('info.leave')}
            isBusy={departure.isPending}
            onPress={confirmLeave}
          />
        )}
        {partner && allowedActions.includes('block') && (
          <Button
            variant="danger"
            icon={Ban}
            label={t('block.action')}
            onPress={() => confirmBlock(partner)}
          />
        )}
        {partner && allowedActions.includes('unblock') && (
          <Button
            variant="outline"
            label={t('block.unblock')}
            onPress={() => unblockPerson(partner.id)}
          />
        )}
        <RenameGroupSheet
          conversation={conversation}
          isOpen={isRenaming}
          onClose={() => setIsRenaming(false)}
        />
      </>
    );
  };

  return (
    <Screen title={t('info.title')}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>{renderInfo}</QueryView>
      </ScrollContent>
    </Screen>
  );
};

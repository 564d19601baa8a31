import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { ActionSheet, Banner, Column, IconButton, Row } from '@/components/ui';
import { useMessageQueue } from '@/hooks/chat/useMessageQueue';
import { useTypingSignal } from '@/hooks/chat/useTyping';
import { useFilePicker, type FileSource } from '@/hooks/files/useFilePicker';
import { useBlocking } from '@/hooks/moderation/useBlocking';
import { translateErrorCode } from '@/i18n';
import type { ChatMessagePreview, ConversationDetail } from '@/services/api/generated/types.gen';
import { zChatMessageSend } from '@/services/api/generated/zod.gen';
import type { OutgoingMessage } from '@/services/chat/messageQueue';
import { showToast } from '@/store/feedback';

import { Composer, ComposerBar } from './Composer';
import { Quotation } from './Quotation';

const ContactNotice = ({ conversation }: { conversation: ConversationDetail }) => {
  const { t } = useTranslation('chat');
  const { unblockPerson } = useBlocking();
  const { partner, allowedActions, contactRefusal } = conversation;
  const canUnblock = partner && allowedActions.includes('unblock');

  return (
    <ComposerBar>
      <Banner
        tone="gray"
        icon={Lock}
        title={canUnblock ? t('block.notice') : translateErrorCode(contactRefusal ?? '')}
        action={
          canUnblock
            ? { label: t('block.unblock'), onPress: () => unblockPerson(partner.id) }
            : undefined
        }
      />
    </ComposerBar>
  );
};

interface MessageComposerProps {
  conversation: ConversationDetail;
  replyTo: ChatMessagePreview | undefined;
  onClearReply: () => void;
}

export const MessageComposer = ({ conversation, replyTo, onClearReply }: MessageComposerProps) => {
  const { t } = useTranslation(['chat', 'files']);
  const queue = useMessageQueue();
  const pickFiles = useFilePicker();
  const signalTyping = useTypingSignal(conversation.id);
  const inputRef = useRef<TextInput>(null);
  const [isAttachSheetOpen, setIsAttachSheetOpen] = useState(false);

  useEffect(() => {
    if (replyTo) inputRef.current?.focus();
  }, [replyTo]);

  const enqueueMessage = async (content: Pick<OutgoingMessage, 'text' | 'file'>) => {
    const { id: conversationId, name: conversationName } = conversation;
    try {
      await queue.enqueueMessage({ conversationId, conversationName, replyTo, ...content });
    } catch {
      showToast({ kind: 'error', message: t('storageFailed') });
      return false;
    }
    onClearReply();
    return true;
  };

  const sendFiles = async (source: FileSource) => {
    for (const file of await pickFiles(source, { isMultiple: true })) {
      await enqueueMessage({ text: '', file });
    }
  };

  if (conversation.contactRefusal) return <ContactNotice conversation={conversation} />;

  return (
    <>
      <Composer
        label={t('message')}
        draftName={`chat:${conversation.id}`}
        textSchema={zChatMessageSend.shape.text}
        inputRef={inputRef}
        onType={signalTyping}
        onSend={text => enqueueMessage({ text })}
        header={
          replyTo && (
            <Row>
              <Column fill>
                <Quotation preview={replyTo} />
              </Column>
              <IconButton
                icon={X}
                label={t('cancelReply')}
                color="mutedText"
                onPress={onClearReply}
              />
            </Row>
          )
        }
        leading={
          <IconButton
            icon={Plus}
            label={t('attach')}
            variant="tinted"
            onPress={() => setIsAttachSheetOpen(true)}
          />
        }
      />
      <ActionSheet
        title={t('attach')}
        isOpen={isAttachSheetOpen}
        onClose={() => setIsAttachSheetOpen(false)}
        actions={[
          { label: t('files:sources.camera'), icon: Camera, onPress: () => sendFiles('camera') },
          { label: t('files:sources.photos'), icon: Images, onPress: () => sendFiles('photos') },
          {
            label: t('files:sources.documents'),
            description: t('filesNeverExpire'),
            icon: Paperclip,
            onPress: () => sendFiles('documents'),
          },
        ]}
      />
    </>
  );
};

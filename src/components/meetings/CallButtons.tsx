import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { startCallMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/store/feedback';

/** Starts a call in a conversation, or joins the one that is going on. */
export const CallButtons = ({ conversationId }: { conversationId: string }) => {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const call = useApiMutation({
    ...startCallMutation(),
    invalidatesQueries: false,
    onSuccess: ({ meetingId }) => {
      if (meetingId) navigation.navigate('Meeting', { meetingId });
      else showToast({ kind: 'error', message: t('call.busy') });
    },
  });
  const startCall = (isVideo: boolean) =>
    call.mutate({ path: { orgId, conversationId }, body: { isVideo } });

  return (
    <>
      <IconButton
        icon={Phone}
        label={t('call.voice')}
        isDisabled={call.isPending}
        onPress={() => startCall(false)}
      />
      <IconButton
        icon={Video}
        label={t('call.video')}
        isDisabled={call.isPending}
        onPress={() => startCall(true)}
      />
    </>
  );
};

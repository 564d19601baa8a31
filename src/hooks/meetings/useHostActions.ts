import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import {
  endMeetingMutation,
  muteParticipantsMutation,
  removeParticipantMutation,
  updateParticipantMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { ParticipantState } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';

// The room's state arrives over the socket.
const ROOM_MUTATION = { invalidatesQueries: false };

export const useHostActions = (meetingId: string) => {
  const { t } = useTranslation(['meetings', 'common']);
  const path = { orgId: useMembership().orgId, meetingId };
  const mute = useApiMutation({ ...muteParticipantsMutation(), ...ROOM_MUTATION });
  const update = useApiMutation({ ...updateParticipantMutation(), ...ROOM_MUTATION });
  const removal = useApiMutation({ ...removeParticipantMutation(), ...ROOM_MUTATION });
  const end = useApiMutation({ ...endMeetingMutation(), ...ROOM_MUTATION });

  return {
    endMeeting: () => end.mutate({ path }),
    muteEveryone: () => mute.mutate({ path, body: {} }),
    muteParticipant: ({ userId }: ParticipantState) => mute.mutate({ path, body: { userId } }),
    togglePresenter: ({ userId, isPresenter }: ParticipantState) =>
      update.mutate({ path: { ...path, userId }, body: { isPresenter: !isPresenter } }),
    removeParticipant: async ({ userId, displayName }: ParticipantState) => {
      const isConfirmed = await askConfirmation({
        title: t('host.removeTitle', { name: displayName }),
        message: t('host.removeMessage'),
        confirmLabel: t('common:remove'),
        isDestructive: true,
      });
      if (isConfirmed) removal.mutate({ path: { ...path, userId } });
    },
  };
};

import Archive from 'lucide-react-native/icons/archive';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { PASSWORD_INPUT_PROPS } from '@/components/accounts/inputProps';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  FormTextField,
  QueryView,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { useAccountDeletionPreviewQuery } from '@/hooks/accounts/useAccountQueries';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useAdapters } from '@/hooks/app/useServices';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { deleteAccount } from '@/services/api/generated/sdk.gen';
import type { AccountDeletionRequest } from '@/services/api/generated/types.gen';
import { zAccountDeletionRequest } from '@/services/api/generated/zod.gen';
import { eraseSession } from '@/services/session';
import { askConfirmation } from '@/store/feedback';
import { useSessionStore } from '@/store/session';

export const DeleteAccountScreen = () => {
  const { t } = useTranslation('accounts');
  const adapters = useAdapters();
  const previewQuery = useAccountDeletionPreviewQuery();
  const isAllowed = previewQuery.data?.blockingOrganisationNames.length === 0;
  const { form, showRefusal } = useValidatedForm(zAccountDeletionRequest, { currentPassword: '' });
  const deletion = useApiMutation({
    mutationFn: async (body: AccountDeletionRequest) => {
      // Read first: the server closes the socket, which can end the session before the reply.
      const { userId } = useSessionStore.getState();
      await deleteAccount({ body });
      if (userId) await eraseSession(adapters, userId);
    },
    showRefusal,
    invalidatesQueries: false,
  });

  const submitForm = form.handleSubmit(async body => {
    const isConfirmed = await askConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.title'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(body);
  });

  return (
    <Screen
      variant="modal"
      title={t('deletion.title')}
      footer={
        isAllowed && (
          <Button
            fill
            variant="danger"
            label={t('deletion.action')}
            isBusy={deletion.isPending}
            onPress={submitForm}
          />
        )
      }
    >
      <ScrollContent>
        <QueryView query={previewQuery}>
          {({ blockingOrganisationNames }) =>
            isAllowed ? (
              <>
                <Banner
                  tone="red"
                  icon={Trash}
                  title={t('deletion.erasedTitle')}
                  message={t('deletion.erased')}
                />
                <Banner
                  tone="blue"
                  icon={Archive}
                  title={t('deletion.keptTitle')}
                  message={t('deletion.kept')}
                />
                <Card>
                  <FormTextField
                    control={form.control}
                    name="currentPassword"
                    label={t('currentPassword')}
                    {...PASSWORD_INPUT_PROPS}
                  />
                </Card>
              </>
            ) : (
              <EmptyState
                icon={Shield}
                tone="purple"
                title={t('deletion.blockedTitle')}
                message={t('deletion.blocked', { names: blockingOrganisationNames.join(', ') })}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};

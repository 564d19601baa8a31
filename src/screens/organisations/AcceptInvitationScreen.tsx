import { useQuery } from '@tanstack/react-query';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';

import { WelcomeLayout } from '@/components/accounts/WelcomeLayout';
import { OrganisationLogo } from '@/components/organisations/OrganisationLogo';
import { Banner, Button, ListRow, QueryView, RowSkeleton } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import type { ScreenProps } from '@/routes';
import { getErrorMessage, getRefusal } from '@/services/api/errors';
import { acceptStaffInvitationMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { previewStaffInvitation } from '@/services/api/generated/sdk.gen';
import { openOrganisation } from '@/store/session';

export const AcceptInvitationScreen = ({ navigation, route }: ScreenProps<'AcceptInvitation'>) => {
  const { t } = useTranslation(['organisations', 'common']);
  const body = { token: route.params?.token ?? '' };
  const query = useQuery({
    queryKey: ['staffInvitation', body],
    queryFn: async () => (await previewStaffInvitation({ body })).data,
  });
  const acceptance = useApiMutation({
    ...acceptStaffInvitationMutation(),
    invalidatesQueries: false,
    onSuccess: organisation => {
      navigation.goBack();
      openOrganisation(organisation);
    },
  });

  return (
    <WelcomeLayout title={t('acceptance.title')} subtitle={t('acceptance.subtitle')} hasBackButton>
      {getRefusal(query.error) ? (
        <Banner tone="red" icon={MailX} title={getErrorMessage(query.error)} />
      ) : (
        <QueryView query={query} skeleton={<RowSkeleton rowCount={1} />}>
          {({ organisationName, organisationType, role }) => (
            <>
              <ListRow
                title={organisationName}
                subtitle={t(`common:roles.${role}`)}
                leading={<OrganisationLogo type={organisationType} logoUrl={null} />}
              />
              <Button
                label={t('acceptance.action')}
                isBusy={acceptance.isPending}
                onPress={() => acceptance.mutate({ body })}
              />
            </>
          )}
        </QueryView>
      )}
    </WelcomeLayout>
  );
};

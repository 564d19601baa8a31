import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Plug from 'lucide-react-native/icons/plug';
import School from 'lucide-react-native/icons/school';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { PictureButton } from '@/components/accounts/PictureButton';
import { IdentityCard } from '@/components/organisations/IdentityCard';
import { OrganisationLogo } from '@/components/organisations/OrganisationLogo';
import { formatTimeZone } from '@/components/organisations/TimeZoneField';
import { IconTile, ListRow, RowGroup, Screen, ScrollContent, Text } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { useOrganisationSettingsQuery } from '@/hooks/organisations/useAdministrationQueries';
import type { ScreenProps } from '@/routes';
import { deleteOrganisationLogo } from '@/services/api/generated/sdk.gen';
import { zJoinedOrganisation } from '@/services/api/generated/zod.gen';
import { postFile } from '@/services/fileTransfers';
import { replaceOrganisation } from '@/services/session';
import { openPath } from '@/store/pendingLink';

export const OrganisationSettingsScreen = ({ navigation }: ScreenProps<'OrganisationSettings'>) => {
  const { t } = useTranslation(['organisations', 'schools', 'accounts', 'checkIn', 'integrations']);
  const adapters = useAdapters();
  const { orgId, organisation } = useMembership();
  const { name, type, logoUrl, timeZone } = organisation;
  const schoolCode = useOrganisationSettingsQuery().data?.schoolCode;

  const logo = (
    <PictureButton
      label={t('settings.changeLogo')}
      hasPicture={!!logoUrl}
      uploadPicture={file =>
        postFile(adapters, {
          path: `/orgs/${orgId}/logo`,
          file,
          responseSchema: zJoinedOrganisation,
        }).then(replaceOrganisation)
      }
      deletePicture={() =>
        deleteOrganisationLogo({ path: { orgId } }).then(({ data }) => replaceOrganisation(data))
      }
    >
      <OrganisationLogo type={type} logoUrl={logoUrl} size={72} />
    </PictureButton>
  );

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <IdentityCard picture={logo} name={name} badges={[t(`types.${type}`)]} />
        <RowGroup>
          <ListRow
            title={t('settings.details')}
            subtitle={formatTimeZone(timeZone)}
            leading={<IconTile icon={Pencil} tone="blue" size={36} />}
            onPress={() => navigation.navigate('OrganisationForm')}
          />
          <ListRow
            title={t('accounts:profile.inviteCodeAndRequests')}
            leading={<IconTile icon={UserPlus} tone="pink" size={36} />}
            onPress={() => navigation.navigate('Joiners')}
          />
          <ListRow
            title={t('checkIn:zone.title')}
            leading={<IconTile icon={MapPin} tone="green" size={36} />}
            onPress={() => navigation.navigate('CheckInZone')}
          />
          <ListRow
            title={t('integrations:title')}
            leading={<IconTile icon={Plug} tone="indigo" size={36} />}
            onPress={() => navigation.navigate('Integrations')}
          />
          <ListRow
            title={t('settings.reportedContent')}
            leading={<IconTile icon={Flag} tone="red" size={36} />}
            onPress={() => openPath('moderation')}
          />
        </RowGroup>
        {type === 'school' && (
          <RowGroup>
            <ListRow
              title={t('schools:terms.title')}
              subtitle={t('schools:terms.description')}
              leading={<IconTile icon={CalendarDays} tone="purple" size={36} />}
              onPress={() => navigation.navigate('TermList')}
            />
            <ListRow
              title={t('schools:homerooms.title')}
              subtitle={t('schools:homerooms.description')}
              leading={<IconTile icon={Users} tone="green" size={36} />}
              onPress={() => navigation.navigate('HomeroomList')}
            />
            <ListRow
              title={t('settings.studentChats')}
              leading={<IconTile icon={MessageCircle} tone="cyan" size={36} />}
              onPress={() => openPath('moderation/settings')}
            />
            {!!schoolCode && (
              <ListRow
                title={t('accounts:schoolCode')}
                subtitle={t('settings.schoolCodeHint')}
                leading={<IconTile icon={School} tone="amber" size={36} />}
                trailing={
                  <Text selectable variant="header" color="primary">
                    {schoolCode}
                  </Text>
                }
              />
            )}
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
};

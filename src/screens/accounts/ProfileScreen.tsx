import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import DoorOpen from 'lucide-react-native/icons/door-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DevicePreferenceRows } from '@/components/accounts/DevicePreferenceRows';
import { ProfileCard } from '@/components/accounts/ProfileCard';
import { OrganisationLogo } from '@/components/organisations/OrganisationLogo';
import { OrganisationSheet } from '@/components/organisations/OrganisationSheet';
import {
  Button,
  IconTile,
  ListRow,
  QueryView,
  RowGroup,
  RowSkeleton,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { useAccountQuery, useOwnProfileQuery } from '@/hooks/accounts/useAccountQueries';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import { useMembership } from '@/hooks/app/useMembership';
import { useLeaveOrganisation } from '@/hooks/organisations/useLeaveOrganisation';
import { openPath } from '@/store/pendingLink';

export const ProfileScreen = () => {
  const { t } = useTranslation(['accounts', 'common', 'organisations', 'schools', 'notifications']);
  const navigation = useNavigation();
  const { organisation, hasPermission } = useMembership();
  const accountQuery = useAccountQuery();
  const signOut = useSignOut();
  const leaveOrganisation = useLeaveOrganisation();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const account = accountQuery.data;
  const isActive = organisation.status === 'active';
  const hasEmail = !!account?.email;
  const isLastAdmin = !!useOwnProfileQuery().data?.isLastAdmin;

  return (
    <Screen variant="tab" title={t('common:tabs.Profile')}>
      <ScrollContent>
        <QueryView query={accountQuery} skeleton={<RowSkeleton rowCount={1} />}>
          {loadedAccount => <ProfileCard account={loadedAccount} />}
        </QueryView>
        {hasEmail && (
          <RowGroup>
            <ListRow
              title={t('profile.switchOrganisation')}
              subtitle={organisation.name}
              leading={
                <OrganisationLogo
                  type={organisation.type}
                  logoUrl={organisation.logoUrl}
                  size={36}
                />
              }
              onPress={() => setIsSwitcherOpen(true)}
            />
            {hasPermission('teach') && (
              <ListRow
                title={t('schools:homerooms.title')}
                leading={<IconTile icon={Users} tone="green" size={36} />}
                onPress={() => navigation.navigate('HomeroomList')}
              />
            )}
            {hasPermission('approveJoiners') && (
              <ListRow
                title={t('profile.inviteCodeAndRequests')}
                leading={<IconTile icon={UserPlus} tone="pink" size={36} />}
                onPress={() => navigation.navigate('Joiners')}
              />
            )}
          </RowGroup>
        )}
        <RowGroup>
          <DevicePreferenceRows />
          {isActive && (
            <ListRow
              title={t('notifications:settings.title')}
              leading={<IconTile icon={Bell} tone="cyan" size={36} />}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          )}
          {isActive && (
            <ListRow
              title={t('profile.blockedPeople')}
              leading={<IconTile icon={Ban} tone="gray" size={36} />}
              onPress={() => openPath('blocked')}
            />
          )}
        </RowGroup>
        <RowGroup>
          {hasEmail && (
            <ListRow
              title={t('profile.editName')}
              leading={<IconTile icon={UserPen} tone="blue" size={36} />}
              onPress={() => navigation.navigate('EditName', { displayName: account.displayName })}
            />
          )}
          <ListRow
            title={t('passwordChange.title')}
            leading={<IconTile icon={KeyRound} tone="indigo" size={36} />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          {hasEmail && isActive && (
            <ListRow
              title={t('organisations:leave.action')}
              titleColor={isLastAdmin ? 'mutedText' : 'text'}
              subtitle={isLastAdmin ? t('organisations:lastAdmin.beforeLeaving') : undefined}
              leading={<IconTile icon={DoorOpen} tone="gray" size={36} />}
              onPress={isLastAdmin ? undefined : leaveOrganisation}
            />
          )}
          {hasEmail && (
            <ListRow
              title={t('deletion.title')}
              titleColor="red"
              leading={<IconTile icon={Trash} tone="red" size={36} />}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
        </RowGroup>
        <Button variant="outline" icon={LogOut} label={t('signOut.action')} onPress={signOut} />
      </ScrollContent>
      <OrganisationSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </Screen>
  );
};

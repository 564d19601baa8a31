import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectoryFilters } from '@/components/organisations/DirectoryFilters';
import {
  ActionSheet,
  Avatar,
  Badge,
  Banner,
  Button,
  EmptyState,
  FloatingButton,
  ListRow,
  PaginatedList,
  Screen,
} from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import {
  useDirectoryQuery,
  type DirectoryFilter,
} from '@/hooks/organisations/useAdministrationQueries';
import { useJoinerListQuery } from '@/hooks/organisations/useMemberQueries';
import type { ScreenProps } from '@/routes';
import type { DirectoryEntry, Role } from '@/services/api/generated/types.gen';
import type { Tone } from '@/theme';
import { formatLevelAndRoom } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

const ROLE_TONES: Record<Role, Tone> = {
  admin: 'purple',
  teacher: 'green',
  manager: 'blue',
  editor: 'pink',
  member: 'gray',
  student: 'cyan',
};

const DirectoryRow = ({ entry, onPress }: { entry: DirectoryEntry; onPress: () => void }) => {
  const { t } = useTranslation(['common', 'organisations']);
  const label = entry.homeroom ? formatLevelAndRoom(entry.homeroom) : t(`roles.${entry.role}`);

  return (
    <ListRow
      title={entry.displayName}
      subtitle={joinDetails(
        !entry.isFormer && !!entry.rollNumber && t('rollNumber', { number: entry.rollNumber }),
        entry.studentCode ?? entry.email
      )}
      leading={<Avatar person={entry} />}
      trailing={
        entry.isFormer ? (
          <Badge label={t('organisations:people.formerBadge')} />
        ) : (
          <Badge label={label} tone={ROLE_TONES[entry.role]} />
        )
      }
      onPress={onPress}
    />
  );
};

export const PeopleScreen = ({ navigation }: ScreenProps<'People'>) => {
  const { t } = useTranslation(['organisations', 'common', 'schools']);
  const isSchool = useMembership().organisation.type === 'school';
  const [filter, setFilter] = useState<DirectoryFilter>({ search: '' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useDirectoryQuery(filter);
  const hasJoiners = useJoinerListQuery().items.length > 0;

  const header = (
    <>
      {hasJoiners && (
        <Banner
          tone="amber"
          icon={UserPlus}
          title={t('people.joinersWaiting')}
          action={{ label: t('people.review'), onPress: () => navigation.navigate('Joiners') }}
        />
      )}
      <DirectoryFilters filter={filter} onChange={setFilter} />
    </>
  );

  return (
    <Screen
      title={t('people.title')}
      actions={
        isSchool && (
          <Button
            variant="outline"
            isCompact
            label={t('schools:homerooms.title')}
            onPress={() => navigation.navigate('HomeroomList')}
          />
        )
      }
      floatingAction={
        <FloatingButton icon={Plus} label={t('people.add')} onPress={() => setIsSheetOpen(true)} />
      }
    >
      <PaginatedList
        query={query}
        isGrouped
        getKey={entry => entry.id}
        header={header}
        emptyState={
          filter.isFormer && !filter.search ? (
            <EmptyState
              icon={GraduationCap}
              tone="gray"
              title={t('people.noFormer.title')}
              message={t('people.noFormer.message')}
            />
          ) : (
            <EmptyState icon={SearchX} tone="gray" title={t('common:noResults')} />
          )
        }
        renderItem={entry => (
          <DirectoryRow
            entry={entry}
            onPress={() => navigation.navigate('PersonDetail', { userId: entry.id })}
          />
        )}
      />
      <ActionSheet
        title={t('people.add')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          isSchool && {
            label: t('schools:roster.title'),
            description: t('schools:roster.formats'),
            icon: FileSpreadsheet,
            onPress: () => navigation.navigate('RosterImport'),
          },
          {
            label: t('invitations.title'),
            description: t('invitations.description'),
            icon: Mail,
            onPress: () => navigation.navigate('StaffInvitations'),
          },
          {
            label: t('shareInvite'),
            description: t(isSchool ? 'people.codeForStudents' : 'people.codeForMembers'),
            icon: KeyRound,
            onPress: () => navigation.navigate('Joiners'),
          },
        ]}
      />
    </Screen>
  );
};

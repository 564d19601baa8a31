import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { HomeroomTile } from '@/components/schools/LabelTile';
import { useSlipPrinting } from '@/components/schools/useSlipPrinting';
import { Button, EmptyState, IconButton, ListRow, PaginatedList, Screen } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useHomeroomListQuery } from '@/hooks/schools/useSchoolQueries';
import type { ScreenProps } from '@/routes';
import type { HomeroomListItem } from '@/services/api/generated/types.gen';
import { formatLevelAndRoom } from '@/utils/classNames';

export const HomeroomListScreen = ({ navigation }: ScreenProps<'HomeroomList'>) => {
  const { t } = useTranslation(['schools', 'common']);
  const { userId, hasPermission } = useMembership();
  const query = useHomeroomListQuery();
  const { printSlips, isPrinting } = useSlipPrinting();
  const isAdmin = hasPermission('manageAllClasses');
  const items = query.data?.filter(({ teacher }) => isAdmin || teacher?.id === userId) ?? [];
  const studentCount = items.reduce((total, homeroom) => total + homeroom.studentCount, 0);
  const openImport = () => navigation.navigate('RosterImport');
  const openForm = () => navigation.navigate('HomeroomForm');

  const renderHomeroom = (homeroom: HomeroomListItem) => (
    <ListRow
      title={homeroom.teacher?.displayName ?? t('homerooms.noTeacher')}
      titleColor={homeroom.teacher ? 'text' : 'mutedText'}
      subtitle={t('studentCount', { count: homeroom.studentCount })}
      leading={<HomeroomTile homeroom={homeroom} />}
      onPress={() => navigation.navigate('HomeroomDetail', { homeroomId: homeroom.id })}
      actions={
        !homeroom.teacher && (
          <Button
            variant="outline"
            isCompact
            label={t('homerooms.assign')}
            accessibilityLabel={t('homerooms.teacherOf', { name: formatLevelAndRoom(homeroom) })}
            onPress={() => navigation.navigate('HomeroomTeacher', { homeroom })}
          />
        )
      }
    />
  );

  return (
    <Screen
      title={t('homerooms.title')}
      subtitle={studentCount > 0 ? t('studentCount', { count: studentCount }) : undefined}
      actions={
        isAdmin && (
          <>
            <IconButton icon={FileSpreadsheet} label={t('roster.title')} onPress={openImport} />
            <IconButton icon={Plus} label={t('homerooms.add')} onPress={openForm} />
          </>
        )
      }
      footer={
        isAdmin &&
        studentCount > 0 && (
          <Button
            fill
            icon={Printer}
            label={t('slips.printAll')}
            isBusy={isPrinting}
            onPress={printSlips}
          />
        )
      }
    >
      <PaginatedList
        query={{ ...query, items }}
        isGrouped
        getKey={homeroom => homeroom.id}
        renderItem={renderHomeroom}
        emptyState={
          <EmptyState
            icon={Users}
            accentIcons={[FileSpreadsheet, Printer]}
            title={t('homerooms.emptyTitle')}
            message={t(isAdmin ? 'homerooms.emptyForAdmin' : 'homerooms.emptyForTeacher')}
            action={isAdmin && { label: t('roster.start'), onPress: openImport }}
          />
        }
      />
    </Screen>
  );
};

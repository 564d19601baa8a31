import Printer from 'lucide-react-native/icons/printer';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { HomeroomMenu } from '@/components/schools/HomeroomMenu';
import { LabelTile } from '@/components/schools/LabelTile';
import { useSlipPrinting } from '@/components/schools/useSlipPrinting';
import {
  Avatar,
  Badge,
  Button,
  Card,
  EmptyState,
  getShownData,
  IconTile,
  ListRow,
  PaginatedList,
  ProgressBar,
  RowGroup,
  Screen,
  Text,
} from '@/components/ui';
import { useHomeroomQuery } from '@/hooks/schools/useSchoolQueries';
import type { ScreenProps } from '@/routes';
import type { HomeroomStudent } from '@/services/api/generated/types.gen';
import { formatLevelAndRoom } from '@/utils/classNames';

const ActivationProgress = ({ students }: { students: HomeroomStudent[] }) => {
  const { t } = useTranslation('schools');
  const readyCount = students.filter(student => student.loginState !== 'notActivated').length;
  const label = t('homerooms.activation', { readyCount, studentCount: students.length });

  return (
    <Card>
      <Text variant="label">{label}</Text>
      <ProgressBar
        label={label}
        segments={[{ fraction: readyCount / students.length, tone: 'green' }]}
      />
    </Card>
  );
};

export const HomeroomDetailScreen = ({ navigation, route }: ScreenProps<'HomeroomDetail'>) => {
  const { t } = useTranslation('schools');
  const { homeroomId } = route.params;
  const query = useHomeroomQuery(homeroomId);
  const homeroom = getShownData(query);
  const { printSlips, isPrinting } = useSlipPrinting(homeroom);
  const canManage = !!homeroom?.allowedActions.includes('manage');
  const canPrint = !!homeroom?.allowedActions.includes('printSlips');

  const header = homeroom && (
    <>
      <RowGroup>
        <ListRow
          title={homeroom.teacher?.displayName ?? t('homerooms.noTeacher')}
          subtitle={t('homerooms.teacher')}
          leading={
            homeroom.teacher ? (
              <Avatar person={homeroom.teacher} />
            ) : (
              <IconTile icon={UserPlus} tone="amber" />
            )
          }
          onPress={
            canManage ? () => navigation.navigate('HomeroomTeacher', { homeroom }) : undefined
          }
        />
      </RowGroup>
      {canPrint && <ActivationProgress students={homeroom.students} />}
    </>
  );

  return (
    <Screen
      title={homeroom ? formatLevelAndRoom(homeroom) : t('homeroom')}
      subtitle={homeroom && t('academicYear', { year: homeroom.academicYear })}
      actions={homeroom && canManage && <HomeroomMenu homeroom={homeroom} />}
      footer={
        canPrint && (
          <Button
            fill
            icon={Printer}
            label={t('slips.print')}
            isBusy={isPrinting}
            onPress={printSlips}
          />
        )
      }
    >
      <PaginatedList
        query={{ ...query, items: homeroom?.students ?? [] }}
        isGrouped
        getKey={student => student.id}
        getSectionTitle={() => t('studentCount', { count: homeroom?.studentCount ?? 0 })}
        header={header}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('homerooms.noStudents')}
            action={
              canManage && {
                label: t('roster.start'),
                onPress: () => navigation.navigate('RosterImport', { homeroomId }),
              }
            }
          />
        }
        renderItem={student => (
          <ListRow
            title={student.displayName}
            subtitle={student.studentCode ?? undefined}
            leading={<LabelTile label={String(student.rollNumber ?? '–')} tone="cyan" />}
            trailing={
              student.loginState === 'notActivated' ? (
                <Badge tone="amber" label={t('login.notActivated')} />
              ) : undefined
            }
            onPress={() => navigation.navigate('PersonDetail', { userId: student.id })}
          />
        )}
      />
    </Screen>
  );
};

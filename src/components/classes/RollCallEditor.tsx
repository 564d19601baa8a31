import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  EmptyState,
  Field,
  IconButton,
  PaginatedList,
  Row,
  Screen,
  WallClockInput,
  type QueryState,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useClassQuery, useWholeRosterQuery } from '@/hooks/classes/useClassQueries';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useLessonAttendanceQuery } from '@/hooks/meetings/useMeetingQueries';
import {
  deleteRollCallMutation,
  saveRollCallMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type {
  RollCallDetail,
  RollCallEntry,
  RollCallStatus,
} from '@/services/api/generated/types.gen';
import { zRollCallStatus } from '@/services/api/generated/zod.gen';
import { askConfirmation, showToast } from '@/store/feedback';
import { formatClassName } from '@/utils/classNames';
import { playLightHaptic } from '@/utils/haptics';

import { ROLL_CALL_TONES, RollCallRow } from './RollCallRow';

interface RollCallEditorProps {
  classId: string;
  rollCall: RollCallDetail;
  /** The query that `rollCall` was read or built from. */
  query: QueryState;
  isNew: boolean;
}

export const RollCallEditor = ({ classId, rollCall, query, isNew }: RollCallEditorProps) => {
  const { t } = useTranslation(['classes', 'common']);
  const navigation = useNavigation();
  const path = { orgId: useMembership().orgId, classId, rollCallId: rollCall.id };
  const schoolClass = useClassQuery(classId).data;
  const students = useWholeRosterQuery(classId).items;
  const attendanceById = new Map(students.map(student => [student.id, student.attendance]));
  const [pickedDate, setPickedDate] = useState<string>();
  const [dateError, setDateError] = useState<string>();
  const [changes, setChanges] = useState<Record<string, RollCallStatus>>({});
  const heldOn = pickedDate ?? rollCall.heldOn;
  const lessonStudentIds = useLessonAttendanceQuery(classId, heldOn).data?.studentIds;
  const allowLeave = useDiscardGuard(!!pickedDate || Object.keys(changes).length > 0);
  const getStatus = ({ student, status }: RollCallEntry) => changes[student.id] ?? status;

  const leaveScreen = () => {
    allowLeave();
    navigation.goBack();
  };
  const deletion = useApiMutation({ ...deleteRollCallMutation(), onSuccess: leaveScreen });
  const saving = useApiMutation({
    ...saveRollCallMutation(),
    showRefusal: ({ code, field }, message): boolean => {
      if (code === 'roll_call_date_taken') {
        void confirmExtraPeriod(message);
        return true;
      }
      setDateError(field === 'heldOn' ? message : undefined);
      return field === 'heldOn';
    },
    onSuccess: () => {
      showToast({ kind: 'success', message: t('rollCall.saved') });
      leaveScreen();
    },
  });

  // Late and excused marks are the teacher's own knowledge, and stay.
  const fillFromLesson = (studentIds: string[]) => {
    const marks = rollCall.entries
      .filter(entry => getStatus(entry) !== 'late' && getStatus(entry) !== 'excused')
      .map(({ student: { id } }) => [id, studentIds.includes(id) ? 'present' : 'absent']);
    setChanges({ ...changes, ...Object.fromEntries(marks) });
  };

  // An edit sends only its changes, so that it keeps those of a co-teacher.
  const saveRollCall = (isExtraPeriod: boolean) => {
    const marks = rollCall.entries.flatMap(entry => {
      const status = isNew ? getStatus(entry) : changes[entry.student.id];
      return status ? [{ studentId: entry.student.id, status }] : [];
    });
    saving.mutate({ path, body: { heldOn, marks, isExtraPeriod } });
  };

  const confirmExtraPeriod = async (title: string) => {
    const isConfirmed = await askConfirmation({
      title,
      message: t('rollCall.extraPeriodMessage'),
      confirmLabel: t('rollCall.extraPeriod'),
    });
    if (isConfirmed) saveRollCall(true);
  };

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('rollCall.deleteQuestion'),
      message: t('rollCall.deleteEffect'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path });
  };

  const summary = (
    <Card>
      <Field label={t('common:date')} error={dateError}>
        <WallClockInput
          mode="date"
          label={t('common:date')}
          value={heldOn}
          isInvalid={!!dateError}
          onChange={setPickedDate}
        />
      </Field>
      <Row gap="sm" wrap>
        {zRollCallStatus.options.map(status => {
          const total = rollCall.entries.filter(entry => getStatus(entry) === status).length;
          const label = `${t(`rollCall.statuses.${status}`)} ${total}`;
          return <Badge key={status} tone={ROLL_CALL_TONES[status]} label={label} />;
        })}
      </Row>
      {lessonStudentIds && (
        <Button
          variant="outline"
          icon={Video}
          label={t('rollCall.fillFromLesson', { count: lessonStudentIds.length })}
          onPress={() => fillFromLesson(lessonStudentIds)}
        />
      )}
    </Card>
  );

  return (
    <Screen
      variant="modal"
      title={t('rollCall.title')}
      subtitle={schoolClass && formatClassName(schoolClass)}
      actions={
        !isNew && <IconButton icon={Trash} label={t('common:delete')} onPress={confirmDeletion} />
      }
      footer={
        <Button
          fill
          label={t('rollCall.save')}
          isDisabled={rollCall.entries.length === 0}
          isBusy={saving.isPending}
          onPress={() => saveRollCall(false)}
        />
      }
    >
      <PaginatedList
        query={{ ...query, items: rollCall.entries }}
        isGrouped
        getKey={entry => entry.student.id}
        header={summary}
        emptyState={<EmptyState icon={Users} title={t('people.noStudents')} />}
        renderItem={entry => (
          <RollCallRow
            student={entry.student}
            attendance={attendanceById.get(entry.student.id)}
            status={getStatus(entry)}
            onChange={status => {
              playLightHaptic();
              setChanges(current => ({ ...current, [entry.student.id]: status }));
            }}
          />
        )}
      />
    </Screen>
  );
};

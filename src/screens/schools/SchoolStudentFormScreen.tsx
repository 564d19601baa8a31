import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { STUDENT_CODE_INPUT_PROPS } from '@/components/accounts/inputProps';
import {
  Button,
  Card,
  FormTextField,
  QueryView,
  RowGroup,
  Screen,
  ScrollContent,
  SelectField,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useHomeroomListQuery } from '@/hooks/schools/useSchoolQueries';
import type { ScreenProps } from '@/routes';
import { saveStudentRecordMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { zSchoolStudentInput } from '@/services/api/generated/zod.gen';
import { formatLevelAndRoom } from '@/utils/classNames';
import { parseTypedNumber, replaceThaiDigits } from '@/utils/text';
import { fromTrimmedText } from '@/utils/validation';

const { shape } = zSchoolStudentInput;
const formSchema = zSchoolStudentInput.extend({
  displayName: fromTrimmedText(shape.displayName),
  studentCode: z
    .string()
    .transform(text => replaceThaiDigits(text).trim() || null)
    .pipe(shape.studentCode),
  rollNumber: z
    .string()
    .transform(text => (text.trim() ? parseTypedNumber(text) : null))
    .pipe(shape.rollNumber),
});

export const SchoolStudentFormScreen = ({
  navigation,
  route,
}: ScreenProps<'SchoolStudentForm'>) => {
  const { t } = useTranslation(['schools', 'common', 'accounts']);
  const { orgId } = useMembership();
  const { student, homeroomId } = route.params;
  const newId = useClientId();
  const homeroomsQuery = useHomeroomListQuery();
  const initialRollNumber = String(student?.rollNumber ?? '');
  const { form, showRefusal } = useValidatedForm(formSchema, {
    displayName: student?.displayName ?? '',
    studentCode: student?.studentCode ?? '',
    homeroomId: student?.homeroom?.id ?? homeroomId,
    rollNumber: initialRollNumber,
    joinsClasses: true,
    isReturning: !!student?.isFormer,
  });
  const { control } = form;
  const {
    field: { ref: homeroomRef, value: homeroomValue, onChange: setHomeroom },
    fieldState: homeroomState,
  } = useController({ control, name: 'homeroomId' });
  const joinsClasses = useWatch({ control, name: 'joinsClasses' });
  const isMove = !!student?.homeroom && homeroomValue !== student.homeroom.id;
  const editTitleKey = student?.isFormer ? 'student.restore' : 'student.edit';
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const saving = useApiMutation({
    ...saveStudentRecordMutation(),
    showRefusal,
    onSuccess: () => {
      allowLeave();
      navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit(body =>
    saving.mutate({ path: { orgId, userId: student?.id ?? newId }, body })
  );

  const chooseHomeroom = (chosenId: string) => {
    setHomeroom(chosenId);
    // A roll number belongs to one room.
    form.setValue('rollNumber', chosenId === student?.homeroom?.id ? initialRollNumber : '');
  };

  return (
    <Screen
      variant="modal"
      title={t(student ? editTitleKey : 'student.add')}
      footer={
        <Button fill label={t('common:save')} isBusy={saving.isPending} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <QueryView query={homeroomsQuery}>
          {homerooms => (
            <Card>
              <FormTextField
                control={control}
                name="displayName"
                label={t('accounts:name')}
                hint={student?.email ? t('student.ownName') : undefined}
                editable={!student?.email}
              />
              <FormTextField
                control={control}
                name="studentCode"
                label={t('accounts:studentCode')}
                hint={t('student.codeHint')}
                {...STUDENT_CODE_INPUT_PROPS}
              />
              <SelectField
                label={t('homeroom')}
                options={homerooms.map(option => ({
                  value: option.id,
                  label: formatLevelAndRoom(option),
                }))}
                focusRef={homeroomRef}
                value={homeroomValue}
                onChange={chooseHomeroom}
                hint={homerooms.length === 0 ? t('student.noHomerooms') : undefined}
                error={homeroomState.error?.message}
              />
              <FormTextField
                control={control}
                name="rollNumber"
                label={t('student.rollNumber')}
                hint={t('student.rollNumberHint')}
                keyboardType="number-pad"
              />
            </Card>
          )}
        </QueryView>
        {isMove && (
          <>
            <RowGroup>
              <SwitchRow
                title={t('student.joinClasses')}
                value={joinsClasses}
                onChange={value => form.setValue('joinsClasses', value)}
              />
            </RowGroup>
            <Text variant="secondary">{t('student.keepsScores')}</Text>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};

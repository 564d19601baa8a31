import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CopiesField,
  OtherClassesField,
  UnitField,
} from '@/components/assignments/AssignmentFormFields';
import { FormLinkListField } from '@/components/classes/FormLinkListField';
import { LessonPicker } from '@/components/content/LessonPicker';
import { AttachmentField } from '@/components/files/AttachmentField';
import {
  Button,
  Card,
  FormDateTimeField,
  FormSelectField,
  FormTextField,
  QueryScreen,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import {
  useAssignmentForm,
  type AssignmentFormOptions,
} from '@/hooks/assignments/useAssignmentForm';
import { useAssignmentQuery } from '@/hooks/assignments/useAssignmentQueries';
import { useClassQuery } from '@/hooks/classes/useClassQueries';
import type { ScreenProps } from '@/routes';
import { zGradePart } from '@/services/api/generated/zod.gen';
import { formatClassName } from '@/utils/classNames';

const AssignmentEditor = (props: AssignmentFormOptions) => {
  const { classId } = props;
  const { t } = useTranslation(['assignments', 'classes', 'common']);
  const schoolClass = useClassQuery(classId).data;
  const { form, files, lessons, setLessons, edited, saving, saveAssignment } =
    useAssignmentForm(props);
  const { control } = form;
  const isPosted = !!edited?.postedAt;
  const postLabel = useWatch({ control, name: 'scheduledAt' })
    ? t('form.schedule')
    : t('form.assign');
  const gradePartOptions = [
    { value: null, label: t('form.gradePartByDate') },
    ...zGradePart.options.map(value => ({ value, label: t(`common:gradeParts.${value}`) })),
  ];
  const getSaveProps = (isDraft: boolean) => ({
    isDisabled: !files.areAllUploaded,
    isBusy: saving.isPending && saving.variables.isDraft === isDraft,
    onPress: () => saveAssignment(isDraft),
  });

  return (
    <Screen
      variant="modal"
      title={edited ? t('form.edit') : t('form.new')}
      subtitle={schoolClass && formatClassName(schoolClass)}
      footer={
        <>
          {!isPosted && (
            <Button variant="secondary" label={t('form.saveDraft')} {...getSaveProps(true)} />
          )}
          <Button fill label={isPosted ? t('common:save') : postLabel} {...getSaveProps(false)} />
        </>
      }
    >
      <ScrollContent>
        {isPosted && edited.copies.length > 0 && (
          <Card>
            <CopiesField form={form} copies={edited.copies} />
          </Card>
        )}
        <Card>
          <FormTextField control={control} name="title" label={t('form.title')} />
          <FormTextField control={control} name="brief" label={t('form.brief')} multiline />
          <FormDateTimeField control={control} name="dueAt" label={t('form.dueAt')} />
          <FormTextField
            control={control}
            name="maxScore"
            label={t('form.maxScore')}
            keyboardType="number-pad"
          />
          <UnitField form={form} classId={classId} />
        </Card>
        <SectionHeader title={t('form.materials')} />
        <Card>
          <AttachmentField label={t('classes:files')} controls={files} />
          <FormLinkListField control={control} name="links" saveError={saving.error} />
          <LessonPicker
            label={t('form.lessons')}
            value={lessons}
            onChange={setLessons}
            level={schoolClass?.level}
            learningArea={schoolClass?.learningArea}
          />
        </Card>
        <SectionHeader title={t('form.options')} />
        <Card>
          <FormSelectField
            control={control}
            name="gradePart"
            label={t('form.gradePart')}
            options={gradePartOptions}
          />
          {!isPosted && (
            <>
              <FormDateTimeField
                control={control}
                name="scheduledAt"
                label={t('form.scheduledAt')}
                hint={t('form.scheduledAtHint')}
                defaultTime="08:00"
                isClearable
              />
              <OtherClassesField form={form} classId={classId} copies={edited?.copies ?? []} />
            </>
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
};

const PrefilledAssignmentEditor = ({
  sourceId,
  ...props
}: AssignmentFormOptions & { sourceId: string }) => (
  <QueryScreen variant="modal" query={useAssignmentQuery(sourceId)}>
    {source => <AssignmentEditor {...props} source={source} />}
  </QueryScreen>
);

export const AssignmentFormScreen = ({ route }: ScreenProps<'AssignmentForm'>) => {
  const { classId, assignmentId, sourceAssignmentId } = route.params;
  const sourceId = assignmentId ?? sourceAssignmentId;

  return sourceId ? (
    <PrefilledAssignmentEditor classId={classId} sourceId={sourceId} isReuse={!assignmentId} />
  ) : (
    <AssignmentEditor classId={classId} />
  );
};

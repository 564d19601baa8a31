import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ClassPicker } from '@/components/classes/ClassPicker';
import { FormLinkListField } from '@/components/classes/FormLinkListField';
import { AttachmentField } from '@/components/files/AttachmentField';
import {
  Button,
  Card,
  FormTextField,
  IconTile,
  QueryScreen,
  RowGroup,
  Screen,
  ScrollContent,
  SwitchRow,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { linkListSchema } from '@/hooks/classes/linkListSchema';
import { useAnnouncementQuery, useClassQuery } from '@/hooks/classes/useClassQueries';
import { useAttachments } from '@/hooks/files/useAttachments';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ScreenProps } from '@/routes';
import { createAnnouncement, updateAnnouncement } from '@/services/api/generated/sdk.gen';
import type { AnnouncementDetail, AnnouncementUpdate } from '@/services/api/generated/types.gen';
import { zAnnouncementUpdate } from '@/services/api/generated/zod.gen';
import { toAttachment } from '@/services/attachmentUploads';
import { formatClassName } from '@/utils/classNames';

const formSchema = z.object({ text: zAnnouncementUpdate.shape.text, links: linkListSchema });

interface AnnouncementEditorProps {
  classId: string;
  announcement?: AnnouncementDetail;
}

const AnnouncementEditor = ({ classId, announcement }: AnnouncementEditorProps) => {
  const { t } = useTranslation(['classes', 'common']);
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const schoolClass = useClassQuery(classId).data;
  const id = useClientId();
  const { text = '', links = [], files: savedFiles = [] } = announcement ?? {};
  const [isPinned, setIsPinned] = useState(false);
  const [otherClassIds, setOtherClassIds] = useState<string[]>([]);
  const files = useAttachments(savedFiles.map(toAttachment));
  const { form, showRefusal } = useValidatedForm(formSchema, { text, links });
  const hasFileChanges = files.fileIds.join() !== savedFiles.map(file => file.id).join();
  const allowLeave = useDiscardGuard(form.formState.isDirty || hasFileChanges);
  const saving = useApiMutation({
    mutationFn: (body: AnnouncementUpdate): Promise<unknown> =>
      announcement
        ? updateAnnouncement({
            path: { orgId, announcementId: announcement.id },
            body,
            throwOnError: true,
          })
        : createAnnouncement({
            path: { orgId, classId },
            body: { ...body, id, isPinned, otherClassIds },
            throwOnError: true,
          }),
    showRefusal,
    onSuccess: () => {
      allowLeave();
      navigation.goBack();
    },
  });

  return (
    <Screen
      variant="modal"
      title={announcement ? t('announcement.edit') : t('announcement.new')}
      subtitle={schoolClass && formatClassName(schoolClass)}
      footer={
        <Button
          fill
          label={announcement ? t('common:save') : t('announcement.post')}
          isDisabled={!files.areAllUploaded}
          isBusy={saving.isPending}
          onPress={form.handleSubmit(values =>
            saving.mutate({ ...values, fileIds: files.fileIds })
          )}
        />
      }
    >
      <ScrollContent>
        <Card>
          <FormTextField
            control={form.control}
            name="text"
            label={t('announcement.text')}
            placeholder={t('announcement.placeholder')}
            multiline
          />
          <AttachmentField label={t('files')} controls={files} />
          <FormLinkListField control={form.control} name="links" saveError={saving.error} />
          {!announcement && (
            <ClassPicker
              label={t('announcement.otherClasses')}
              currentClassId={classId}
              value={otherClassIds}
              onChange={setOtherClassIds}
            />
          )}
        </Card>
        {!announcement && (
          <RowGroup>
            <SwitchRow
              title={t('announcement.pin')}
              leading={<IconTile icon={Pin} tone="cyan" size={36} />}
              value={isPinned}
              onChange={setIsPinned}
            />
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
};

const SavedAnnouncementEditor = ({ announcementId }: { announcementId: string }) => (
  <QueryScreen variant="modal" query={useAnnouncementQuery(announcementId)}>
    {announcement => (
      <AnnouncementEditor classId={announcement.classId} announcement={announcement} />
    )}
  </QueryScreen>
);

export const AnnouncementFormScreen = ({ route }: ScreenProps<'AnnouncementForm'>) => {
  const { classId, announcementId } = route.params;

  return announcementId ? (
    <SavedAnnouncementEditor announcementId={announcementId} />
  ) : (
    <AnnouncementEditor classId={classId} />
  );
};

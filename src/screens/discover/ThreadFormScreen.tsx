import Eye from 'lucide-react-native/icons/eye';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AttachmentField } from '@/components/files/AttachmentField';
import { Banner, Button, Card, FormTextField, Screen, ScrollContent } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAttachments } from '@/hooks/files/useAttachments';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { ScreenProps } from '@/routes';
import { createThread, updateThread } from '@/services/api/generated/sdk.gen';
import type { DiscoverThreadSave } from '@/services/api/generated/types.gen';
import { zDiscoverThreadSave } from '@/services/api/generated/zod.gen';
import { toAttachment } from '@/services/attachmentUploads';

const { text: textSchema, imageIds: imageIdsSchema } = zDiscoverThreadSave.shape;
const formSchema = zDiscoverThreadSave.pick({ text: true });

export const ThreadFormScreen = ({ navigation, route }: ScreenProps<'DiscoverThreadForm'>) => {
  const { t } = useTranslation(['discover', 'common']);
  const { orgId, organisation } = useMembership();
  const thread = route.params?.thread;
  const savedImages = thread?.images ?? [];
  const id = useClientId();
  const images = useAttachments(savedImages.map(toAttachment));
  const { form, showRefusal } = useValidatedForm(formSchema, { text: thread?.text ?? '' });
  const text = useWatch({ control: form.control, name: 'text' });
  const imageIds = images.fileIds;
  const imageError = imageIdsSchema.safeParse(imageIds).error?.issues[0]?.message;
  const haveImagesChanged = imageIds.join() !== savedImages.map(image => image.id).join();
  const allowLeave = useDiscardGuard(form.formState.isDirty || haveImagesChanged);
  const save = useApiMutation({
    mutationFn: async (body: DiscoverThreadSave) => {
      if (thread) await updateThread({ path: { orgId, threadId: thread.id }, body });
      else await createThread({ path: { orgId }, body: { id, ...body } });
    },
    showRefusal,
    onSuccess: () => {
      allowLeave();
      navigation.goBack();
    },
  });

  return (
    <Screen
      variant="modal"
      title={thread ? t('form.editTitle') : t('newThread')}
      footer={
        <Button
          fill
          label={thread ? t('common:save') : t('form.publish')}
          isDisabled={!images.areAllUploaded || !!imageError}
          isBusy={save.isPending}
          onPress={form.handleSubmit(values => save.mutate({ ...values, imageIds }))}
        />
      }
    >
      <ScrollContent>
        <Card>
          <FormTextField
            control={form.control}
            name="text"
            multiline
            autoFocus
            label={t('form.text')}
            placeholder={t('form.placeholder')}
            hint={t('form.length', { length: text.length, max: textSchema.maxLength })}
            style={styles.text}
          />
          <AttachmentField
            label={t('form.images')}
            controls={images}
            sources={['camera', 'photos']}
            error={imageError}
          />
        </Card>
        <Banner tone="blue" icon={Eye} title={t('form.audience', { name: organisation.name })} />
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({ text: { minHeight: 150 } });

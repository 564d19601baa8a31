import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/files/AttachmentField';
import {
  Banner,
  Button,
  Card,
  FormTextField,
  IconButton,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { usePortalItemForm, type PortalItemFormOptions } from '@/hooks/portal/usePortalItemForm';
import { dismissPortalLinkReportsMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type {
  FileRef,
  ManagedPortalItem,
  PortalSectionSummary,
} from '@/services/api/generated/types.gen';
import { zPortalMediaType } from '@/services/api/generated/zod.gen';

import { IconField, ToneField } from './AppearanceFields';
import { SectionField } from './SectionField';
import { AppFields, LinkFields, MediaFields } from './TargetFields';
import { MEDIA_TILE_ICONS } from './tileIcons';
import { TilePreview } from './TilePreview';
import { VisibilityFields } from './VisibilityFields';

const getFileMediaType = (file: FileRef | null) =>
  zPortalMediaType.options.find(type => file?.mime.split('/').includes(type)) ?? null;

const ReportBanner = ({ item }: { item: ManagedPortalItem }) => {
  const { t } = useTranslation('portal');
  const { orgId } = useMembership();
  const dismiss = useApiMutation(dismissPortalLinkReportsMutation());

  return (
    <Banner
      tone="amber"
      icon={Flag}
      title={t('manage.reportedBy', { count: item.reportCount })}
      message={t('manage.reportHint')}
      action={{
        label: t('manage.dismissReports'),
        isBusy: dismiss.isPending,
        onPress: () => dismiss.mutate({ path: { orgId, itemId: item.id } }),
      }}
    />
  );
};

export const PortalItemEditor = ({
  sections,
  ...options
}: PortalItemFormOptions & { sections: PortalSectionSummary[] }) => {
  const { kind, item } = options;
  const { t } = useTranslation(['portal', 'common']);
  const { form, media, image, submitForm, isSaving, deleteItem } = usePortalItemForm(options);
  const { control, getValues, setValue } = form;
  const { errors } = useFormState({ control });
  const [tone, mediaSource, urlMediaType] = useWatch({
    control,
    name: ['tone', 'mediaSource', 'mediaType'],
  });
  const mediaFile = mediaSource === 'upload' ? media.uploadedFile : null;
  const mediaType =
    kind === 'media' && mediaSource === 'url' ? urlMediaType : getFileMediaType(mediaFile);

  useEffect(() => {
    const hasDefaultIcon = Object.values(MEDIA_TILE_ICONS).includes(getValues('icon'));
    if (!item && mediaType && hasDefaultIcon) setValue('icon', MEDIA_TILE_ICONS[mediaType]);
  }, [getValues, item, mediaType, setValue]);

  return (
    <Screen
      variant="modal"
      title={item ? t('form.editTitle') : t(`form.addTitles.${kind}`)}
      actions={
        item && (
          <IconButton
            icon={Trash}
            label={t('common:delete')}
            color="red"
            onPress={() => deleteItem(item.id)}
          />
        )
      }
      footer={<Button fill label={t('common:save')} isBusy={isSaving} onPress={submitForm} />}
    >
      <TilePreview
        form={form}
        kind={kind}
        mediaType={mediaType}
        thumbnailUrl={(image.uploadedFile ?? mediaFile)?.thumbnailUrl ?? null}
      />
      <ScrollContent>
        {item && item.reportCount > 0 && <ReportBanner item={item} />}
        <Card>
          <FormTextField control={control} name="title" label={t('form.title')} />
          {kind === 'link' && <LinkFields form={form} />}
          {kind === 'app' && <AppFields form={form} />}
          {kind === 'media' && (
            <MediaFields form={form} media={media} error={errors.mediaFileId?.message} />
          )}
          <Controller
            control={control}
            name="sectionId"
            render={({ field, fieldState }) => (
              <SectionField
                sections={sections}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </Card>
        <SectionHeader title={t('form.appearance')} />
        <Card>
          <Controller
            control={control}
            name="icon"
            render={({ field }) => (
              <IconField value={field.value} tone={tone} onChange={field.onChange} />
            )}
          />
          <ToneField
            value={tone}
            onChange={next => setValue('tone', next, { shouldDirty: true })}
          />
          <AttachmentField
            label={t('form.image')}
            controls={image}
            sources={['photos']}
            isMultiple={false}
            error={errors.imageFileId?.message}
          />
        </Card>
        <SectionHeader title={t('form.visibility')} />
        <Card>
          <VisibilityFields form={form} />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

import { useEffect } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/files/AttachmentField';
import { Chip, Field, FormSelectField, FormTextField, Row, SwitchRow, Tabs } from '@/components/ui';
import type { AttachmentControls } from '@/hooks/files/useAttachments';
import type { PortalItemForm } from '@/hooks/portal/usePortalItemForm';
import { zPortalMediaType, zTileIcon, zTileTone } from '@/services/api/generated/zod.gen';
import { guessMediaType } from '@/utils/portal/addresses';
import knownApps from '@/utils/portal/knownApps.json';

const ADDRESS_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  inputMode: 'url',
} as const;
const MEDIA_MIMES = ['video/*', 'audio/*', 'image/*', 'application/pdf'];
const MARK_DIRTY = { shouldDirty: true };

export const LinkFields = ({ form: { control } }: { form: PortalItemForm }) => {
  const { t } = useTranslation('portal');

  return (
    <>
      <FormTextField
        control={control}
        name="url"
        label={t('form.url')}
        placeholder="example.com"
        {...ADDRESS_INPUT_PROPS}
      />
      <Controller
        control={control}
        name="opensExternally"
        render={({ field }) => (
          <SwitchRow
            title={t('form.opensExternally')}
            subtitle={t('form.opensExternallyHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
};

export const AppFields = ({ form: { control, setValue } }: { form: PortalItemForm }) => {
  const { t } = useTranslation('portal');
  const appUrl = useWatch({ control, name: 'appUrl' });

  const fillFromKnownApp = (app: (typeof knownApps)[number]) => {
    setValue('title', app.title, MARK_DIRTY);
    setValue('appUrl', `${app.scheme}://`, MARK_DIRTY);
    setValue('url', app.url, MARK_DIRTY);
    setValue('iosStoreUrl', `https://apps.apple.com/app/id${app.appStoreId}`, MARK_DIRTY);
    setValue(
      'androidStoreUrl',
      `https://play.google.com/store/apps/details?id=${app.androidPackage}`,
      MARK_DIRTY
    );
    setValue('icon', zTileIcon.parse(app.icon), MARK_DIRTY);
    setValue('tone', zTileTone.parse(app.tone), MARK_DIRTY);
  };

  return (
    <>
      <Field label={t('form.knownApps')}>
        <Row gap="sm" wrap>
          {knownApps.map(app => (
            <Chip
              key={app.scheme}
              label={app.title}
              isSelected={appUrl.startsWith(`${app.scheme}:`)}
              onPress={() => fillFromKnownApp(app)}
            />
          ))}
        </Row>
      </Field>
      <FormTextField
        control={control}
        name="appUrl"
        label={t('form.appUrl')}
        hint={t('form.appUrlHint')}
        {...ADDRESS_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="iosStoreUrl"
        label={t('form.iosStoreUrl')}
        {...ADDRESS_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="androidStoreUrl"
        label={t('form.androidStoreUrl')}
        {...ADDRESS_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="url"
        label={t('form.website')}
        hint={t('form.websiteHint')}
        {...ADDRESS_INPUT_PROPS}
      />
    </>
  );
};

interface MediaFieldsProps {
  form: PortalItemForm;
  media: AttachmentControls;
  error?: string;
}

export const MediaFields = ({ form: { control, setValue }, media, error }: MediaFieldsProps) => {
  const { t } = useTranslation('portal');
  const [mediaSource, url] = useWatch({ control, name: ['mediaSource', 'url'] });
  const guessedType = guessMediaType(url);

  useEffect(() => {
    if (guessedType) setValue('mediaType', guessedType);
  }, [guessedType, setValue]);

  return (
    <>
      <Tabs
        variant="segmented"
        options={(['upload', 'url'] as const).map(source => ({
          value: source,
          label: t(`form.mediaSources.${source}`),
        }))}
        value={mediaSource}
        onChange={source => setValue('mediaSource', source, MARK_DIRTY)}
      />
      {mediaSource === 'upload' ? (
        <AttachmentField
          label={t('form.mediaFile')}
          controls={media}
          sources={['documents', 'photos', 'videos']}
          mimes={MEDIA_MIMES}
          isMultiple={false}
          error={error}
        />
      ) : (
        <>
          <FormTextField
            control={control}
            name="url"
            label={t('form.mediaUrl')}
            hint={t('form.mediaUrlHint')}
            {...ADDRESS_INPUT_PROPS}
          />
          <FormSelectField
            control={control}
            name="mediaType"
            label={t('form.mediaType')}
            options={zPortalMediaType.options.map(type => ({
              value: type,
              label: t(`mediaTypes.${type}`),
            }))}
          />
        </>
      )}
    </>
  );
};

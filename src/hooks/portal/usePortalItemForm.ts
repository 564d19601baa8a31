import { useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useSingleAttachment } from '@/hooks/files/useSingleAttachment';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { createPortalItem, updatePortalItem } from '@/services/api/generated/sdk.gen';
import type {
  ManagedPortalItem,
  PortalAudience,
  PortalItemInput,
  PortalItemKind,
} from '@/services/api/generated/types.gen';
import {
  zPortalAudience,
  zPortalItemInput,
  zPortalMediaType,
  zTileIcon,
  zTileTone,
} from '@/services/api/generated/zod.gen';
import { showToast } from '@/store/feedback';
import { fromTrimmedText } from '@/utils/validation';

import { usePortalItemDeletion } from './usePortalManagement';

export const EVERYONE: PortalAudience = { roles: [], levels: [], homeroomIds: [] };

const DEFAULT_APPEARANCES = {
  link: { icon: 'globe', tone: 'blue' },
  app: { icon: 'app', tone: 'purple' },
  media: { icon: 'video', tone: 'cyan' },
} as const;

const { shape } = zPortalItemInput;
const address = fromTrimmedText(shape.url.unwrap().unwrap()).transform(text => text || null);
const formSchema = z.object({
  title: fromTrimmedText(shape.title),
  sectionId: z.string().nullable(),
  url: address,
  opensExternally: z.boolean(),
  appUrl: address,
  iosStoreUrl: address,
  androidStoreUrl: address,
  mediaSource: z.enum(['upload', 'url']),
  mediaType: zPortalMediaType,
  // The uploads hold these two values. They are fields so that the server's errors reach them.
  mediaFileId: z.null(),
  imageFileId: z.null(),
  icon: zTileIcon,
  tone: zTileTone,
  audience: zPortalAudience,
  showFrom: z.string().nullable(),
  showUntil: z.string().nullable(),
  isFeatured: z.boolean(),
  notifiesAudience: z.boolean(),
});

export type PortalItemValues = z.input<typeof formSchema>;
export type PortalItemForm = UseFormReturn<PortalItemValues, unknown, z.output<typeof formSchema>>;

export interface PortalItemFormOptions {
  kind: PortalItemKind;
  sectionId: string | null;
  /** Absent for a new item. */
  item?: ManagedPortalItem;
}

const buildDefaultValues = ({
  kind,
  sectionId,
  item,
}: PortalItemFormOptions): PortalItemValues => ({
  title: item?.title ?? '',
  sectionId,
  url: item?.url ?? '',
  opensExternally: item?.opensExternally ?? false,
  appUrl: item?.appUrl ?? '',
  iosStoreUrl: item?.iosStoreUrl ?? '',
  androidStoreUrl: item?.androidStoreUrl ?? '',
  mediaSource: item?.url ? 'url' : 'upload',
  mediaType: item?.mediaType ?? 'video',
  mediaFileId: null,
  imageFileId: null,
  icon: item?.icon ?? DEFAULT_APPEARANCES[kind].icon,
  tone: item?.tone ?? DEFAULT_APPEARANCES[kind].tone,
  audience: item?.audience ?? EVERYONE,
  showFrom: item?.showFrom ?? null,
  showUntil: item?.showUntil ?? null,
  isFeatured: item?.isFeatured ?? false,
  notifiesAudience: item?.hasPendingNotification ?? false,
});

export const usePortalItemForm = (options: PortalItemFormOptions) => {
  const { kind, item } = options;
  const { t } = useTranslation(['portal', 'common']);
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const newId = useClientId();
  const { form, showRefusal } = useValidatedForm(formSchema, buildDefaultValues(options));
  const media = useSingleAttachment(item?.mediaFile);
  const image = useSingleAttachment(item?.imageFile);
  const allowLeave = useDiscardGuard(
    form.formState.isDirty || media.hasChanged || image.hasChanged
  );

  const leaveForm = () => {
    allowLeave();
    navigation.goBack();
  };
  const deleteItem = usePortalItemDeletion(leaveForm);
  const save = useApiMutation({
    mutationFn: (body: PortalItemInput) =>
      item
        ? updatePortalItem({ path: { orgId, itemId: item.id }, body, throwOnError: true })
        : createPortalItem({ path: { orgId }, body: { ...body, id: newId }, throwOnError: true }),
    showRefusal: (refusal, message) => {
      showRefusal(refusal, message);
      // The field may be scrolled out of view, so the message also appears as a toast.
      return false;
    },
    onSuccess: () => {
      leaveForm();
      showToast({ message: t('common:saved') });
    },
  });

  const submitForm = form.handleSubmit(({ mediaSource, ...values }) => {
    const isUpload = kind === 'media' && mediaSource === 'upload';
    if (!image.areAllUploaded || (isUpload && !media.areAllUploaded)) {
      return showToast({ kind: 'error', message: t('form.uploadUnfinished') });
    }
    save.mutate({
      ...values,
      kind,
      url: isUpload ? null : values.url,
      mediaFileId: isUpload ? media.uploadedFile?.id : null,
      imageFileId: image.uploadedFile?.id,
      notifiesAudience: values.isFeatured && values.notifiesAudience,
    });
  });

  return { form, media, image, submitForm, isSaving: save.isPending, deleteItem };
};

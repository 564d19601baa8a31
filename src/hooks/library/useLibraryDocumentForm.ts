import { useNavigation, StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { z } from 'zod';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useSingleAttachment } from '@/hooks/files/useSingleAttachment';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import {
  getLibraryDocumentOptions,
  listLibraryCategoriesQueryKey,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { createLibraryDocument, updateLibraryDocument } from '@/services/api/generated/sdk.gen';
import type {
  LibraryDocumentCreate,
  LibraryDocumentDetail,
  LibraryDocumentKind,
} from '@/services/api/generated/types.gen';
import { zLibraryDocumentCreate } from '@/services/api/generated/zod.gen';
import { askConfirmation, showToast } from '@/store/feedback';
import { fromTrimmedText } from '@/utils/validation';

const { shape } = zLibraryDocumentCreate;
const formSchema = z.object({
  title: fromTrimmedText(shape.title),
  categoryId: z.string().min(1, { error: () => t('library:form.categoryRequired') }),
  body: shape.body.unwrap().unwrap(),
  // The upload holds this value. It is a field so that the server's errors reach it.
  fileId: z.null(),
});

export interface LibraryDocumentFormOptions {
  kind: LibraryDocumentKind;
  categoryId: string | undefined;
  /** Absent for a new document. */
  document?: LibraryDocumentDetail;
}

export const useLibraryDocumentForm = ({
  kind,
  categoryId = '',
  document,
}: LibraryDocumentFormOptions) => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { orgId } = useMembership();
  const newId = useClientId();
  // `document` follows the server. The form's text came from this revision.
  const [editedRevision] = useState(document?.revision ?? null);
  const { form, showRefusal } = useValidatedForm(formSchema, {
    title: document?.title ?? '',
    categoryId,
    body: document?.body ?? '',
    fileId: null,
  });
  const pdf = useSingleAttachment(document?.file);
  const allowLeave = useDiscardGuard(form.formState.isDirty || pdf.hasChanged);

  const sendDocument = async ({
    revision,
    ...body
  }: LibraryDocumentCreate & { revision: number | null }) => {
    const response = await (revision === null
      ? createLibraryDocument({ path: { orgId }, body, throwOnError: true })
      : updateLibraryDocument({
          path: { orgId, documentId: body.id },
          body: { ...body, revision },
          throwOnError: true,
        }));
    return response.data;
  };

  const offerOverwrite = async (message: string, revision: number) => {
    const isConfirmed = await askConfirmation({
      title: message,
      message: t('library:conflict.message'),
      confirmLabel: t('library:conflict.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await submitRevision(revision);
  };

  const save = useApiMutation({
    mutationFn: sendDocument,
    showRefusal: (refusal, message): boolean => {
      if (refusal.code === 'library_category_gone') {
        const queryKey = listLibraryCategoriesQueryKey({ path: { orgId } });
        void queryClient.invalidateQueries({ queryKey });
      }
      if (refusal.code !== 'library_document_changed') return showRefusal(refusal, message);
      void offerOverwrite(message, Number(refusal.params.revision));
      return true;
    },
    onSuccess: saved => {
      const documentId = saved.id;
      queryClient.setQueryData(
        getLibraryDocumentOptions({ path: { orgId, documentId } }).queryKey,
        saved
      );
      allowLeave();
      navigation.dispatch(
        document ? StackActions.pop() : StackActions.replace('LibraryDocument', { documentId })
      );
    },
  });

  const submitRevision = (revision: number | null): Promise<unknown> =>
    form.handleSubmit(values => {
      if (!pdf.areAllUploaded)
        return showToast({ kind: 'error', message: t('portal:form.uploadUnfinished') });
      save.mutate({
        ...values,
        id: document?.id ?? newId,
        kind,
        fileId: pdf.uploadedFile?.id,
        revision,
      });
    })();

  const addPdf: typeof pdf.addFiles = files => {
    pdf.addFiles(files);
    form.clearErrors('fileId');
    const name = files[0]?.name.replace(/\.pdf$/i, '');
    if (name && !form.getValues('title')) form.setValue('title', name, { shouldValidate: true });
  };

  return {
    form,
    pdf: { ...pdf, addFiles: addPdf },
    submitForm: () => submitRevision(editedRevision),
    isSaving: save.isPending,
  };
};

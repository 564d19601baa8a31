import { Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/files/AttachmentField';
import { RichTextEditor } from '@/components/richText/RichTextEditor';
import {
  Button,
  Card,
  FormSelectField,
  FormTextField,
  Screen,
  ScrollContent,
} from '@/components/ui';
import {
  useLibraryDocumentForm,
  type LibraryDocumentFormOptions,
} from '@/hooks/library/useLibraryDocumentForm';
import { useLibraryCategoriesQuery } from '@/hooks/library/useLibraryQueries';

import { toCategoryOption } from './CategoryGrid';

export const DocumentEditor = (options: LibraryDocumentFormOptions) => {
  const { kind, document } = options;
  const { t } = useTranslation(['library', 'common']);
  const categories = useLibraryCategoriesQuery().data ?? [];
  const onlyCategoryId = categories.length === 1 ? categories[0]?.id : undefined;
  const categoryId = options.categoryId ?? onlyCategoryId;
  const { form, pdf, submitForm, isSaving } = useLibraryDocumentForm({ ...options, categoryId });
  const { control } = form;
  const { errors } = useFormState({ control });

  return (
    <Screen
      variant="modal"
      title={document ? t('editTitle') : t(`addTitles.${kind}`)}
      footer={<Button fill label={t('common:save')} isBusy={isSaving} onPress={submitForm} />}
    >
      <ScrollContent>
        <Card>
          {kind === 'pdf' && (
            <AttachmentField
              label={t('form.file')}
              controls={pdf}
              sources={['documents']}
              mimes={['application/pdf']}
              isMultiple={false}
              error={errors.fileId?.message}
            />
          )}
          <FormTextField control={control} name="title" label={t('form.title')} />
          <FormSelectField
            control={control}
            name="categoryId"
            label={t('form.category')}
            options={categories.map(toCategoryOption)}
          />
        </Card>
        {kind === 'article' && (
          <Card>
            <Controller
              control={control}
              name="body"
              render={({ field, fieldState }) => (
                <RichTextEditor
                  label={t('form.body')}
                  value={field.value}
                  onChange={field.onChange}
                  error={fieldState.error?.message}
                  savedContent={document?.content ?? undefined}
                />
              )}
            />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
};

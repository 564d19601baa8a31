import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Send from 'lucide-react-native/icons/send';
import Undo from 'lucide-react-native/icons/undo-2';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RichTextEditor } from '@/components/richText/RichTextEditor';
import {
  Banner,
  Button,
  Card,
  Field,
  FormTextField,
  IconButton,
  IconTile,
  ListRow,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { useAudienceText } from '@/hooks/content/useAudienceText';
import {
  useContentItemForm,
  type ContentItemFormOptions,
} from '@/hooks/content/useContentItemForm';
import type { ContentItemDetail } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';

import { CoverField, VideoField } from './ContentMediaFields';
import { ContentTagFields } from './ContentTagFields';

interface ContentItemFormProps extends ContentItemFormOptions {
  item: ContentItemDetail | undefined;
  onDiscard: () => void;
}

export const ContentItemForm = ({ item, onDiscard, ...options }: ContentItemFormProps) => {
  const { t } = useTranslation(['content', 'common']);
  const { form, video, cover, fieldErrors, hasChanges, pendingIntent, submitForm } =
    useContentItemForm(options);
  const audienceText = useAudienceText();
  const { control } = form;
  const { kind } = options.savedDraft;
  const canPublish = !item || item.allowedActions.includes('publish');
  const savedStatus = item && t(`statuses.${item.status}`);

  const confirmDiscard = async () => {
    const isConfirmed = await askConfirmation({
      title: t('common:discard.title'),
      message: t('common:discard.message'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  };

  const footer = (
    <>
      <Button
        fill
        variant={canPublish ? 'secondary' : 'gradient'}
        label={canPublish ? t('editor.saveDraft') : t('editor.saveChanges')}
        isBusy={pendingIntent === 'close'}
        isDisabled={pendingIntent === 'publish'}
        onPress={() => submitForm('close')}
      />
      {canPublish && (
        <Button
          fill
          icon={Send}
          label={t('itemActions.publish.label')}
          isBusy={pendingIntent === 'publish'}
          isDisabled={pendingIntent === 'close'}
          onPress={() => submitForm('publish')}
        />
      )}
    </>
  );

  return (
    <Screen
      variant="modal"
      title={item ? t(`editor.editTitles.${kind}`) : t(`editor.newTitles.${kind}`)}
      subtitle={hasChanges ? t('editor.keptOnDevice') : savedStatus}
      offlineMessage={t('editor.offline')}
      actions={
        hasChanges && (
          <IconButton icon={Undo} label={t('editor.discard')} onPress={confirmDiscard} />
        )
      }
      footer={footer}
    >
      <ScrollContent>
        {!!audienceText && <Banner tone="blue" icon={Eye} title={audienceText} />}
        <Card>
          <FormTextField control={control} name="title" label={t('editor.title')} />
          <FormTextField control={control} name="summary" label={t('editor.summary')} />
          {kind === 'video' && <VideoField controls={video} error={fieldErrors.videoFileId} />}
          <CoverField controls={cover} error={fieldErrors.coverFileId} />
        </Card>
        <Card>
          {kind === 'pastExam' ? (
            <>
              <FormTextField
                control={control}
                name="timeLimitMin"
                label={t('editor.timeLimit')}
                keyboardType="number-pad"
              />
              <Field label={t('editor.questions')} isLabelHidden error={fieldErrors.questions}>
                <ListRow
                  title={t('editor.questions')}
                  subtitle={
                    item?.questionCount
                      ? t('questionCount', { count: item.questionCount })
                      : t('editor.noQuestions')
                  }
                  leading={<IconTile icon={ListChecks} tone="purple" />}
                  onPress={() => submitForm('editQuestions')}
                />
              </Field>
            </>
          ) : (
            <Controller
              control={control}
              name="bodyMarkdown"
              render={({ field, fieldState }) => (
                <RichTextEditor
                  label={kind === 'article' ? t('editor.body') : t('editor.notes')}
                  size={kind === 'article' ? 'article' : 'paragraph'}
                  value={field.value ?? ''}
                  onChange={field.onChange}
                  error={fieldState.error?.message}
                  savedContent={item?.body}
                />
              )}
            />
          )}
        </Card>
        <ContentTagFields form={form} item={item} />
      </ScrollContent>
    </Screen>
  );
};

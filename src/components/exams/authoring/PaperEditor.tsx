import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Button,
  Card,
  Field,
  IconButton,
  Screen,
  ScrollContent,
  Tabs,
  TextField,
} from '@/components/ui';
import { usePaperEditing, type PaperSource } from '@/hooks/exams/usePaperEditing';
import { zChoiceLabelStyle, zExamPaperSave } from '@/services/api/generated/zod.gen';
import { showToast } from '@/store/feedback';
import { updateDraft } from '@/store/paperDrafts';

import { DraftQuestionList } from './DraftQuestionList';

interface PaperEditorProps extends PaperSource {
  heading: string;
  /** A past exam's title belongs to its catalogue item. */
  hasTitleField: boolean;
  onDelete?: () => void;
}

export const PaperEditor = ({ heading, hasTitleField, onDelete, ...source }: PaperEditorProps) => {
  const { draftId } = source;
  const { t } = useTranslation(['exams', 'common']);
  const navigation = useNavigation();
  const { draft, savePaper, isSaving, discardChanges } = usePaperEditing(source);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  if (!draft) return <Screen title={heading} />;
  const hasQuestions = draft.questions.length > 0;
  const isTitleMissing = hasTitleField && !draft.title.trim();

  const submitPaper = () => {
    setIsSubmitted(true);
    if (isTitleMissing) showToast({ kind: 'error', message: t('editor.titleRequired') });
    else savePaper();
  };

  return (
    <Screen
      title={heading}
      subtitle={draft.isDirty ? t('editor.unsaved') : source.savedPaper?.title}
      offlineMessage={t('editor.offline')}
      actions={
        (draft.isDirty || onDelete) && (
          <IconButton
            icon={EllipsisVertical}
            label={t('common:more')}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
      footer={
        (hasQuestions || draft.revision > 0) && (
          <>
            <Button
              variant="secondary"
              icon={Eye}
              label={t('editor.preview')}
              isDisabled={!hasQuestions}
              onPress={() => navigation.navigate('ExamPaperPreview', { draftId })}
            />
            <Button fill label={t('common:save')} isBusy={isSaving} onPress={submitPaper} />
          </>
        )
      }
    >
      <ScrollContent>
        <Card>
          {hasTitleField && (
            <TextField
              label={t('editor.title')}
              value={draft.title}
              maxLength={zExamPaperSave.shape.title.maxLength ?? undefined}
              error={isSubmitted && isTitleMissing ? t('editor.titleRequired') : undefined}
              onChangeText={title => updateDraft(draftId, { title })}
            />
          )}
          <Field label={t('editor.labelStyle')}>
            <Tabs
              variant="segmented"
              options={zChoiceLabelStyle.options.map(value => ({
                value,
                label: t(`editor.labelStyles.${value}`),
              }))}
              value={draft.labelStyle}
              onChange={labelStyle => updateDraft(draftId, { labelStyle })}
            />
          </Field>
        </Card>
        <DraftQuestionList draftId={draftId} draft={draft} />
      </ScrollContent>
      <ActionSheet
        title={heading}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          draft.isDirty && { label: t('editor.discard'), icon: Undo2, onPress: discardChanges },
          !!onDelete && {
            label: t('editor.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: onDelete,
          },
        ]}
      />
    </Screen>
  );
};

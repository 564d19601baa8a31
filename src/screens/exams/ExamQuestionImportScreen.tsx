import { useIsFocused } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ImportReview } from '@/components/exams/authoring/ImportReview';
import {
  Button,
  Card,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
  TextField,
} from '@/components/ui';
import { useAndroidBack } from '@/hooks/app/useAndroidBack';
import { useQuestionImport } from '@/hooks/exams/useQuestionImport';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import type { ScreenProps } from '@/routes';
import { askConfirmation, showToast } from '@/store/feedback';
import { EMPTY_DRAFT, updateDraft, updateQuestions, usePaperDraft } from '@/store/paperDrafts';
import { fonts } from '@/theme';
import { MAX_QUESTION_COUNT } from '@/utils/examQuestions';
import { joinDetails } from '@/utils/text';

export const ExamQuestionImportScreen = ({
  navigation,
  route,
}: ScreenProps<'ExamQuestionImport'>) => {
  const { draftId } = route.params;
  const { t } = useTranslation(['exams', 'common']);
  const [text, setText] = useState('');
  const { result, isReading, readText, readFile, clearResult } = useQuestionImport(draftId);
  const paperDraft = usePaperDraft(draftId) ?? EMPTY_DRAFT;
  const { questions, isDirty } = usePaperDraft(result?.importDraftId ?? '') ?? EMPTY_DRAFT;
  const allowLeave = useDiscardGuard(!!text || !!result);

  const addQuestions = () => {
    if (paperDraft.questions.length + questions.length > MAX_QUESTION_COUNT) {
      return showToast({
        kind: 'error',
        message: t('import.tooMany', { maximum: MAX_QUESTION_COUNT }),
      });
    }
    updateQuestions(draftId, existing => [...existing, ...questions]);
    if (result?.title && !paperDraft.title.trim()) updateDraft(draftId, { title: result.title });
    allowLeave();
    navigation.goBack();
  };

  const returnToSource = async () => {
    const confirmation = {
      title: t('common:discard.title'),
      message: t('import.discardFixes'),
      confirmLabel: t('common:discard.confirm'),
      isDestructive: true,
    };
    if (!isDirty || (await askConfirmation(confirmation))) clearResult();
  };
  useAndroidBack(useIsFocused() && !!result, returnToSource);

  if (result) {
    return (
      <Screen
        variant="modal"
        title={t('import.reviewHeading')}
        subtitle={joinDetails(t('questionCount', { count: questions.length }), result.title)}
        footer={
          <>
            <Button variant="secondary" label={t('common:back')} onPress={returnToSource} />
            <Button
              fill
              label={t('import.add', { count: questions.length })}
              isDisabled={questions.length === 0}
              onPress={addQuestions}
            />
          </>
        }
      >
        <ImportReview result={result} />
      </Screen>
    );
  }
  return (
    <Screen
      variant="modal"
      title={t('import.heading')}
      footer={
        <Button
          fill
          label={t('import.read')}
          isBusy={isReading}
          isDisabled={!text.trim() && !isReading}
          onPress={() => readText(text)}
        />
      }
    >
      <ScrollContent>
        <RowGroup>
          <ListRow
            title={t('import.chooseFile')}
            subtitle={t('import.fileTypes')}
            leading={<IconTile icon={FileUp} tone="blue" />}
            onPress={readFile}
          />
        </RowGroup>
        <Card>
          <TextField
            label={t('import.paste')}
            placeholder={t('import.example')}
            hint={t('import.formats')}
            multiline
            autoCorrect={false}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
        </Card>
        <Text variant="secondary">{t('import.limits', { maximum: MAX_QUESTION_COUNT })}</Text>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: 240,
    maxHeight: 320,
    fontFamily: fonts.reading,
    fontSize: 16,
    lineHeight: 26,
  },
});

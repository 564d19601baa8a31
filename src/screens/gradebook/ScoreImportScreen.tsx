import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { GradebookQueryScreen } from '@/components/gradebook/GradebookQueryScreen';
import { ScoreImportPreviewList } from '@/components/gradebook/ScoreImportPreviewList';
import {
  Button,
  Card,
  Field,
  Screen,
  ScrollContent,
  SelectField,
  Tabs,
  TextField,
  useScrollRef,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useFilePicker } from '@/hooks/files/useFilePicker';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useRefreshGradebook } from '@/hooks/gradebook/useRefreshGradebook';
import { HEADER_TARGET, TERM_SCORE_TARGET, useScoreImport } from '@/hooks/gradebook/useScoreImport';
import type { ScreenProps } from '@/routes';
import { saveGradebookScoresMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { Gradebook } from '@/services/api/generated/types.gen';
import { showToast } from '@/store/feedback';
import { spacing } from '@/theme';
import { formatClassName } from '@/utils/classNames';

const SOURCES = ['paste', 'file'] as const;

/** Scrolls to its children when they appear, which a small screen would leave below the form. */
const ScrollTarget = ({ children }: { children: ReactNode }) => {
  const scrollRef = useScrollRef();
  const scrollIntoView = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    scrollRef?.current?.scrollTo({ y: layout.y - spacing.gap });

  return (
    <View onLayout={scrollIntoView} style={styles.scrollTarget}>
      {children}
    </View>
  );
};

type ScoreImportFormProps = ScreenProps<'ScoreImport'> & { gradebook: Gradebook };

const ScoreImportForm = ({ navigation, route, gradebook }: ScoreImportFormProps) => {
  const { items } = gradebook;
  const { t } = useTranslation('gradebook');
  const { orgId } = useMembership();
  const { classId, target = items.length > 0 ? HEADER_TARGET : TERM_SCORE_TARGET } = route.params;
  const { input, inputError, updateInput, hasContent, preview, isPreviewing, requestPreview } =
    useScoreImport(classId, target);
  const changes = preview?.problems.length === 0 ? preview.changes : [];
  const pickFiles = useFilePicker();
  const allowLeave = useDiscardGuard(!!input.text.trim());
  const refreshGradebook = useRefreshGradebook(classId);
  const save = useApiMutation({
    ...saveGradebookScoresMutation(),
    // The gradebook changed after the preview, so the teacher needs a new one.
    showRefusal: () => {
      requestPreview();
      return false;
    },
    onSuccess: async () => {
      await refreshGradebook();
      showToast({ kind: 'success', message: t('importing.done') });
      allowLeave();
      navigation.goBack();
    },
  });

  const chooseFile = async () => {
    const [file] = await pickFiles('documents');
    if (file) updateInput({ file });
  };

  const targetOptions = [
    {
      value: HEADER_TARGET,
      label: t('importing.matchHeaders'),
      description: t('importing.matchHeadersHint'),
    },
    { value: TERM_SCORE_TARGET, label: t('termScore'), description: t('menu.termScoresHint') },
    ...items.map(({ id, title, maxScore }) => ({
      value: id,
      label: title,
      description: t('outOf', { maxScore }),
    })),
  ];
  const mainAction =
    changes.length > 0
      ? {
          label: t('importing.apply', { count: changes.length }),
          isBusy: save.isPending,
          onPress: () => save.mutate({ path: { orgId, classId }, body: { changes } }),
        }
      : {
          label: t('importing.preview'),
          isBusy: isPreviewing,
          isDisabled: !hasContent,
          onPress: requestPreview,
        };

  return (
    <Screen
      variant="modal"
      title={t('menu.import')}
      subtitle={formatClassName(gradebook)}
      footer={<Button fill {...mainAction} />}
    >
      <ScrollContent>
        <Card>
          <SelectField
            label={t('importing.target')}
            options={targetOptions}
            value={input.target}
            onChange={value => updateInput({ target: value })}
          />
          <Tabs
            variant="segmented"
            options={SOURCES.map(value => ({ value, label: t(`importing.${value}`) }))}
            value={input.source}
            onChange={source => updateInput({ source })}
          />
          {input.source === 'paste' ? (
            <TextField
              label={t('importing.pasted')}
              hint={t('importing.pasteHint')}
              error={inputError}
              value={input.text}
              onChangeText={text => updateInput({ text })}
              multiline
              autoCorrect={false}
              style={styles.pastedText}
            />
          ) : (
            <Field
              label={t('importing.file')}
              isLabelHidden
              hint={t('importing.fileHint')}
              error={inputError}
            >
              <Button
                variant="outline"
                icon={FileSpreadsheet}
                label={input.file?.name ?? t('importing.chooseFile')}
                onPress={chooseFile}
              />
            </Field>
          )}
        </Card>
        {preview && (
          <ScrollTarget>
            <ScoreImportPreviewList preview={preview} items={items} />
          </ScrollTarget>
        )}
      </ScrollContent>
    </Screen>
  );
};

export const ScoreImportScreen = (props: ScreenProps<'ScoreImport'>) => (
  <GradebookQueryScreen variant="modal" classId={props.route.params.classId}>
    {gradebook => <ScoreImportForm {...props} gradebook={gradebook} />}
  </GradebookQueryScreen>
);

const styles = StyleSheet.create({
  pastedText: { maxHeight: 132 },
  scrollTarget: { gap: spacing.gap },
});

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { GradebookQueryScreen } from '@/components/gradebook/GradebookQueryScreen';
import { ScoreEntryMenu } from '@/components/gradebook/ScoreEntryMenu';
import { ScoreEntryRow } from '@/components/gradebook/ScoreEntryRow';
import { Button, IconButton, RowGroup, Screen, ScrollContent, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useRefreshGradebook } from '@/hooks/gradebook/useRefreshGradebook';
import { getMarkedScore, useScoreEntryForm } from '@/hooks/gradebook/useScoreEntryForm';
import type { ScreenProps } from '@/routes';
import { saveGradebookScoresMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { Gradebook } from '@/services/api/generated/types.gen';
import { askConfirmation, showToast } from '@/store/feedback';
import { sizes } from '@/theme';
import { formatLevelAndRoom } from '@/utils/classNames';
import { FULL_SCORE } from '@/utils/grades';
import { joinDetails } from '@/utils/text';

type ScoreEntryFormProps = ScreenProps<'ScoreEntry'> & { gradebook: Gradebook };

const ScoreEntryForm = ({ navigation, route, gradebook }: ScoreEntryFormProps) => {
  const { t } = useTranslation(['gradebook', 'common']);
  const { orgId } = useMembership();
  const { classId, itemId, focusedStudent } = route.params;
  const { rows } = gradebook;
  const { form, itemIndex, fillBlanks, listChanges } = useScoreEntryForm(
    classId,
    gradebook,
    itemId
  );
  const { getValues, setFocus } = form;
  const item = gradebook.items[itemIndex];
  const maxScore = item?.maxScore ?? FULL_SCORE;
  const isEditable = gradebook.allowedActions.includes('editScores');
  const hintName = item?.kind ?? 'termScore';
  const focusedIndex = useRef(-1);
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const refreshGradebook = useRefreshGradebook(classId);

  const closeScreen = () => {
    allowLeave();
    navigation.goBack();
  };
  const save = useApiMutation({
    ...saveGradebookScoresMutation(),
    showRefusal: ({ code }, message): boolean => {
      void refreshGradebook();
      if (code === 'gradebook_score_changed') void confirmReplacement(message);
      return code === 'gradebook_score_changed';
    },
    onSuccess: async () => {
      await refreshGradebook();
      showToast({ kind: 'success', message: t('entry.saved') });
      closeScreen();
    },
  });
  const confirmReplacement = async (message: string) => {
    const title = t('entry.replaceQuestion');
    if (!(await askConfirmation({ title, message, confirmLabel: t('entry.replace') }))) return;
    const changes = listChanges().map(change => ({ ...change, seenCell: null }));
    save.mutate({ path: { orgId, classId }, body: { changes } });
  };
  const submitForm = form.handleSubmit(() => {
    const changes = listChanges();
    if (changes.length === 0) closeScreen();
    else save.mutate({ path: { orgId, classId }, body: { changes } });
  });

  const trackFocus = useCallback(
    (studentId: string) => {
      focusedIndex.current = rows.findIndex(row => row.student.id === studentId);
    },
    [rows]
  );
  const focusNextInput = useCallback(() => {
    const nextRow = rows
      .slice(focusedIndex.current + 1)
      .find(row => getMarkedScore(row, itemIndex) === null && !getValues(row.student.id).isExcused);
    if (nextRow) return setFocus(nextRow.student.id);
    focusedIndex.current = -1;
    Keyboard.dismiss();
  }, [getValues, itemIndex, rows, setFocus]);

  return (
    <Screen
      title={item?.title ?? t('termScore')}
      subtitle={joinDetails(
        formatLevelAndRoom(gradebook),
        item && t(`common:gradeParts.${item.part}`),
        t('outOf', { maxScore })
      )}
      actions={
        isEditable && <ScoreEntryMenu classId={classId} item={item} onFillBlanks={fillBlanks} />
      }
      footer={
        isEditable && (
          <>
            <Button fill label={t('entry.save')} isBusy={save.isPending} onPress={submitForm} />
            <IconButton
              variant="tinted"
              size={sizes.control}
              icon={ArrowDown}
              label={t('entry.nextStudent')}
              onPress={focusNextInput}
            />
          </>
        )
      }
    >
      <ScrollContent>
        {isEditable && hintName !== 'column' && (
          <Text variant="secondary">{t(`entry.${hintName}Hint`)}</Text>
        )}
        <RowGroup>
          {rows.map(row => (
            <ScoreEntryRow
              key={row.student.id}
              control={form.control}
              row={row}
              itemIndex={itemIndex}
              maxScore={maxScore}
              isWholeNumber={item?.kind === 'assignment'}
              isEditable={isEditable}
              hasAutoFocus={row.student.id === focusedStudent}
              onFocus={trackFocus}
              onSubmit={focusNextInput}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};

export const ScoreEntryScreen = (props: ScreenProps<'ScoreEntry'>) => {
  const { classId, itemId } = props.route.params;

  return (
    <GradebookQueryScreen classId={classId}>
      {gradebook =>
        !itemId || gradebook.items.some(item => item.id === itemId) ? (
          <ScoreEntryForm {...props} gradebook={gradebook} />
        ) : undefined
      }
    </GradebookQueryScreen>
  );
};

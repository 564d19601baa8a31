import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Column, FixedCell, Text, Touchable, useGridStyles, useGridWidths } from '@/components/ui';
import type {
  GradebookCell,
  GradebookItem,
  GradebookRow,
} from '@/services/api/generated/types.gen';
import { spacing, usePalette } from '@/theme';
import { formatGradeOrFlag, formatScore, isFailing, NO_VALUE } from '@/utils/grades';
import { getGivenName, joinDetails } from '@/utils/text';

import { UNSCORED_STATE_TONES } from './gradebookStyles';

interface GradebookGridRowProps {
  classId: string;
  items: GradebookItem[];
  row: GradebookRow;
  scrollX: SharedValue<number>;
}

export const GradebookGridRow = memo(function GradebookGridRow(props: GradebookGridRowProps) {
  const { classId, items, row, scrollX } = props;
  const { student, outcome, mark } = row;
  const { t } = useTranslation('gradebook');
  const navigation = useNavigation();
  const gridStyles = useGridStyles();
  const { tones } = usePalette();
  const width = useGridWidths().cellWidth;
  const suggestedFlag = mark.flag ? null : row.suggestedFlag;
  const { grade } = outcome;
  // A primary grade comes from the year's score, which differs from this term's total.
  const resultText =
    grade !== null && row.firstTermScore !== null
      ? t('yearGrade', { grade })
      : joinDetails(
          formatScore(outcome.score ?? mark.score),
          grade === null ? outcome.flag && formatGradeOrFlag(outcome) : t('gradeValue', { grade })
        );
  const isAtRisk = isFailing(outcome) || (!!outcome.flag && !outcome.hasResit);

  const openEntry = (itemId?: string) =>
    navigation.navigate('ScoreEntry', { classId, itemId, focusedStudent: student.id });

  const renderCell = ({ state, score }: GradebookCell, index: number) => {
    const item = items[index];
    const status = state === 'marked' || state === 'entered' ? null : state;
    const text = status ? t(`states.${status}`) : formatScore(score);
    const tone = status && status !== 'notDue' ? UNSCORED_STATE_TONES[status] : null;
    return (
      <Touchable
        key={index}
        aria-label={`${student.displayName}, ${item?.title}: ${text}`}
        onPress={() => openEntry(item?.id)}
        style={[gridStyles.cell, { width }]}
      >
        {tone ? (
          <View style={[styles.status, { backgroundColor: tones[tone].tint }]}>
            <Text variant="badge" color={tone} numberOfLines={1}>
              {text}
            </Text>
          </View>
        ) : (
          <Text color={status ? 'mutedText' : 'text'}>{status ? NO_VALUE : text}</Text>
        )}
      </Touchable>
    );
  };

  return (
    <View style={gridStyles.row}>
      <FixedCell scrollX={scrollX}>
        <Touchable
          aria-label={`${student.displayName}: ${resultText}`}
          onPress={() => navigation.navigate('StudentResult', { classId, studentId: student.id })}
          style={styles.name}
        >
          {row.rollNumber !== null && (
            <Text variant="caption" color="mutedText" style={styles.rollNumber}>
              {row.rollNumber}
            </Text>
          )}
          <Column fill gap="none">
            <Text variant="label" numberOfLines={1}>
              {items.length === 0 ? student.displayName : getGivenName(student.displayName)}
            </Text>
            <Text variant="caption" color={isAtRisk ? 'red' : 'mutedText'} numberOfLines={1}>
              {resultText}
            </Text>
          </Column>
          {suggestedFlag && (
            <View style={[styles.suggestion, { backgroundColor: tones.amber.tint }]}>
              <Text variant="badge" color="amber">
                {t(`flags.${suggestedFlag}`)}?
              </Text>
            </View>
          )}
        </Touchable>
      </FixedCell>
      {row.cells.map(renderCell)}
      <Touchable
        aria-label={`${student.displayName}, ${t('total')}: ${formatScore(mark.score)}`}
        onPress={() => openEntry()}
        style={[gridStyles.cell, gridStyles.totalCell, { width }]}
      >
        <Text variant="strong" color="cyan">
          {formatScore(mark.score)}
        </Text>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  name: {
    flexGrow: 1,
    paddingLeft: spacing.gap,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  rollNumber: { minWidth: 18 },
  status: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 8 },
  suggestion: { position: 'absolute', top: 6, right: 4, paddingHorizontal: 4, borderRadius: 6 },
});

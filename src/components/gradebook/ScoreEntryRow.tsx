import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Column, Icon, IconButton, Row, Text, TextField } from '@/components/ui';
import {
  getMarkedScore,
  getSavedInput,
  parseScore,
  type ScoreInput,
  type ScoreInputs,
} from '@/hooks/gradebook/useScoreEntryForm';
import type { GradebookRow } from '@/services/api/generated/types.gen';
import { fonts, sizes, spacing } from '@/theme';
import { NO_VALUE } from '@/utils/grades';

interface ScoreEntryRowProps {
  control: Control<ScoreInputs>;
  row: GradebookRow;
  /** Negative for the term score. */
  itemIndex: number;
  maxScore: number;
  isWholeNumber: boolean;
  isEditable: boolean;
  hasAutoFocus: boolean;
  onFocus: (studentId: string) => void;
  onSubmit: () => void;
}

/** Subscribes to its own field, so that typing renders this row alone. */
export const ScoreEntryRow = memo(function ScoreEntryRow(props: ScoreEntryRowProps) {
  const { control, row, itemIndex, maxScore, isWholeNumber, isEditable } = props;
  const { id, displayName: name } = row.student;
  const { t } = useTranslation('gradebook');
  const validateScore = ({ text, isExcused }: ScoreInput) => {
    const score = parseScore(text);
    if (isExcused || !text.trim()) return true;
    if (!(score >= 0 && score <= maxScore)) return t('entry.range', { maxScore });
    return !isWholeNumber || Number.isInteger(score) || t('entry.wholeNumber');
  };
  const {
    field: { ref, value: input, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name: id,
    defaultValue: getSavedInput(row, itemIndex),
    rules: { validate: validateScore },
  });
  const cell = row.cells[itemIndex];
  const markedScore = getMarkedScore(row, itemIndex);
  const isBlank = !input.text && !input.isExcused;
  const status = isBlank && (cell?.state === 'missing' || cell?.state === 'unmarked') && cell.state;

  const renderValue = () => {
    if (input.isExcused) return <Badge label={t('states.excused')} />;
    if (markedScore !== null || !isEditable) {
      return (
        <Row gap="xs" justify="center" style={styles.fixedValue}>
          <Icon source={Lock} color="mutedText" size={14} />
          <Text variant="strong">{markedScore ?? (input.text || NO_VALUE)}</Text>
        </Row>
      );
    }
    return (
      <TextField
        ref={ref}
        label={t('entry.scoreOf', { name })}
        isLabelHidden
        value={input.text}
        onChangeText={text => onChange({ ...input, text })}
        onBlur={onBlur}
        onFocus={() => props.onFocus(id)}
        onSubmitEditing={props.onSubmit}
        autoFocus={props.hasAutoFocus}
        placeholder={NO_VALUE}
        keyboardType={isWholeNumber ? 'number-pad' : 'decimal-pad'}
        returnKeyType="next"
        submitBehavior="submit"
        selectTextOnFocus
        maxLength={7}
        style={styles.input}
      />
    );
  };

  return (
    <Row gap="sm" style={styles.row}>
      {row.rollNumber !== null && (
        <Text variant="secondary" style={styles.rollNumber}>
          {row.rollNumber}
        </Text>
      )}
      <Column fill gap="none">
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {error && (
          <Text role="alert" variant="secondary" color="red">
            {error.message}
          </Text>
        )}
        {!!status && (
          <Text variant="secondary" color={status === 'missing' ? 'red' : 'purple'}>
            {t(`states.${status}`)}
          </Text>
        )}
        {!cell && row.computedTotal !== null && (
          <Text variant="secondary">{t('entry.computed', { total: row.computedTotal })}</Text>
        )}
      </Column>
      <View style={[styles.value, input.isExcused && styles.centred]}>{renderValue()}</View>
      {cell && isEditable && (
        <View style={styles.excuse}>
          <IconButton
            icon={input.isExcused ? Undo2 : CircleSlash}
            label={input.isExcused ? t('entry.unexcuse', { name }) : t('entry.excuse', { name })}
            color={input.isExcused ? 'primary' : 'mutedText'}
            onPress={() => onChange({ ...input, isExcused: !input.isExcused })}
          />
        </View>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: sizes.control + 2 * 6, paddingVertical: 6 },
  rollNumber: { minWidth: 20 },
  value: { width: 88 },
  centred: { alignItems: 'center' },
  fixedValue: { minHeight: sizes.touchTarget },
  input: { textAlign: 'center', fontFamily: fonts.semibold, fontSize: 17 },
  excuse: { marginLeft: -spacing.sm, marginRight: -spacing.gap },
});

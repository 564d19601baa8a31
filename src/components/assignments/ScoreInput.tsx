import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Chip, ChipRow, Column, Field, IconButton, Row, Text } from '@/components/ui';
import { recordUserInput } from '@/store/feedback';
import { createStylesHook, fonts, MAX_FONT_SCALE, sizes, usePalette } from '@/theme';
import { listQuickScores } from '@/utils/scores';
import { parseTypedNumber } from '@/utils/text';

interface ScoreInputProps {
  value: string;
  maxScore: number;
  error?: string;
  onChange: (value: string) => void;
}

export const ScoreInput = ({ value, maxScore, error, onChange }: ScoreInputProps) => {
  const { t } = useTranslation('assignments');
  const styles = useStyles();
  const palette = usePalette();
  const score = parseTypedNumber(value);

  // From an empty field, the steps start at full marks.
  const stepScore = (step: number) => {
    const next = Math.round(Number.isNaN(score) ? maxScore : score) + step;
    onChange(String(Math.min(maxScore, Math.max(0, next))));
  };

  return (
    <Row gap="sm">
      <Column fill>
        <Text variant="strong">{t('grading.score')}</Text>
      </Column>
      <IconButton
        icon={Minus}
        label={t('grading.decrease')}
        variant="tinted"
        onPress={() => stepScore(-1)}
      />
      <Row gap="xs">
        <TextInput
          aria-label={t('grading.score')}
          keyboardType="number-pad"
          selectTextOnFocus
          maxLength={5}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholder="–"
          placeholderTextColor={palette.mutedText}
          value={value}
          onChangeText={text => {
            recordUserInput();
            onChange(text);
          }}
          style={[styles.input, !!error && styles.invalidInput]}
        />
        <Text variant="strong" color="mutedText">{`/${maxScore}`}</Text>
      </Row>
      <IconButton
        icon={Plus}
        label={t('grading.increase')}
        variant="tinted"
        onPress={() => stepScore(1)}
      />
    </Row>
  );
};

/** One tap gives a score. It is pinned in the footer, so it also carries the field's error. */
export const QuickScores = ({ value, maxScore, error, onChange }: ScoreInputProps) => {
  const { t } = useTranslation('assignments');

  return (
    <Field label={t('grading.score')} isLabelHidden error={error}>
      <ChipRow>
        {listQuickScores(maxScore).map(quickScore => (
          <Chip
            key={quickScore}
            label={String(quickScore)}
            isSelected={quickScore === parseTypedNumber(value)}
            onPress={() => onChange(String(quickScore))}
          />
        ))}
      </ChipRow>
    </Field>
  );
};

const useStyles = createStylesHook(palette => ({
  input: {
    width: 68,
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: 26,
    color: palette.text,
    borderBottomWidth: 1,
    borderColor: palette.inputBorder,
  },
  invalidInput: { borderColor: palette.tones.red.foreground },
}));

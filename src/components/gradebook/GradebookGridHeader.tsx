import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import {
  Column,
  FixedCell,
  Row,
  Text,
  Touchable,
  useGridStyles,
  useGridWidths,
} from '@/components/ui';
import type { Gradebook } from '@/services/api/generated/types.gen';
import { zGradePart } from '@/services/api/generated/zod.gen';
import { spacing, usePalette } from '@/theme';
import { FULL_SCORE } from '@/utils/grades';

import { PART_TONES } from './gradebookStyles';

interface GradebookGridHeaderProps {
  classId: string;
  gradebook: Gradebook;
  scrollX: SharedValue<number>;
}

export const GradebookGridHeader = ({ classId, gradebook, scrollX }: GradebookGridHeaderProps) => {
  const { t } = useTranslation(['gradebook', 'common']);
  const navigation = useNavigation();
  const gridStyles = useGridStyles();
  const { tones } = usePalette();
  const width = useGridWidths().cellWidth;
  const partGroups = zGradePart.options
    .map(part => ({ part, items: gradebook.items.filter(item => item.part === part) }))
    .filter(({ items }) => items.length > 0);

  const renderTitle = (title: string, maxScore: number, itemId?: string) => (
    <Touchable
      key={itemId}
      aria-label={`${title}, ${t('outOf', { maxScore })}`}
      onPress={() => navigation.navigate('ScoreEntry', { classId, itemId })}
      style={[gridStyles.cell, styles.title, { width }, !itemId && gridStyles.totalCell]}
    >
      <Text variant="badge" align="center" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="mutedText">
        /{maxScore}
      </Text>
    </Touchable>
  );

  return (
    <View style={gridStyles.row}>
      <FixedCell scrollX={scrollX}>
        <Column fill gap="none" justify="flex-end" style={styles.corner}>
          <Text variant="label">{t('student')}</Text>
          <Text variant="caption" color="mutedText">
            {t('studentCount', { count: gradebook.rows.length })}
          </Text>
        </Column>
      </FixedCell>
      {partGroups.map(({ part, items }) => (
        <View key={part} style={{ width: width * items.length }}>
          <View
            style={[
              styles.part,
              items.length === 1 && styles.narrowPart,
              { backgroundColor: tones[PART_TONES[part]].tint },
            ]}
          >
            <Text variant="badge" color={PART_TONES[part]} numberOfLines={1} adjustsFontSizeToFit>
              {items.length === 1
                ? t(`shortParts.${part}`)
                : `${t(`common:gradeParts.${part}`)} ${gradebook.weights[part]}%`}
            </Text>
          </View>
          <Row gap="none" align="stretch" style={styles.titles}>
            {items.map(item => renderTitle(item.title, item.maxScore, item.id))}
          </Row>
        </View>
      ))}
      {renderTitle(t('total'), FULL_SCORE)}
    </View>
  );
};

const styles = StyleSheet.create({
  corner: { paddingLeft: spacing.gap, paddingVertical: spacing.xs },
  part: { paddingHorizontal: 6, paddingVertical: 3 },
  narrowPart: { paddingHorizontal: 0, alignItems: 'center' },
  titles: { flexGrow: 1 },
  title: { paddingVertical: spacing.xs, justifyContent: 'flex-end' },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Gradient, Row, Text } from '@/components/ui';
import { createStylesHook } from '@/theme';

const BAND_WIDTH = 10;
const MAX_BAR_HEIGHT = 104;

/** `distribution` counts the takers in each ten-point band. The last band includes 100. */
export const ScoreHistogram = ({ distribution }: { distribution: number[] }) => {
  const { t } = useTranslation('exams');
  const styles = useStyles();
  const largestCount = Math.max(...distribution);

  return (
    <Row gap="xs" align="flex-end">
      {distribution.map((count, index) => {
        const from = index * BAND_WIDTH;
        const to = index === distribution.length - 1 ? 100 : from + BAND_WIDTH - 1;
        return (
          <Column
            key={from}
            fill
            gap="none"
            align="center"
            accessible
            role="img"
            aria-label={t('analysis.band', { from, to, count })}
          >
            {count > 0 ? (
              <>
                <Text variant="badge">{count}</Text>
                <Gradient
                  style={[styles.bar, { height: (MAX_BAR_HEIGHT * count) / largestCount }]}
                />
              </>
            ) : (
              <View style={[styles.bar, styles.emptyBar]} />
            )}
            <Text variant="caption" color="mutedText" maxFontSizeMultiplier={1.2}>
              {from}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
};

const useStyles = createStylesHook(palette => ({
  bar: { alignSelf: 'stretch', minHeight: 3, borderRadius: 6 },
  emptyBar: { backgroundColor: palette.tones.gray.tint },
}));

import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Badge, Column, Gradient, Icon, Row, Text, Touchable } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { PortalEntry } from '@/services/api/generated/types.gen';
import { radii, sizes, spacing } from '@/theme';

import { useItemDescription, type PortalItemHandlers } from './PortalTiles';

// How much of the next card shows, so that the row reads as scrollable.
const PEEK_WIDTH = 24;

type FeaturedFields = Pick<
  PortalEntry,
  'title' | 'tone' | 'kind' | 'mediaType' | 'host' | 'showUntil'
>;

const FeaturedCard = ({ item }: { item: FeaturedFields }) => {
  const { t } = useTranslation('portal');
  const { formatPattern } = useDateFormatter();
  const describeItem = useItemDescription();
  const label = item.showUntil
    ? t('featuredUntil', { date: formatPattern(item.showUntil, 'd MMM') })
    : t('featured');
  const isPlayable = item.mediaType === 'video' || item.mediaType === 'audio';

  return (
    <Gradient tone={item.tone} hasRings style={styles.card}>
      <Row>
        <Column fill gap="xs" align="flex-start">
          <Badge tone="onGradient" icon={Pin} label={label} />
          <Text variant="header" color="onGradient" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="secondary" color="onGradient" numberOfLines={1}>
            {describeItem(item)}
          </Text>
        </Column>
        <Icon source={isPlayable ? CirclePlay : ArrowUpRight} color="onGradient" size={28} />
      </Row>
    </Gradient>
  );
};

export const FeaturedItems = ({
  items,
  onPress,
  onLongPress,
}: PortalItemHandlers & { items: PortalEntry[] }) => {
  const contentWidth =
    Math.min(useWindowDimensions().width, sizes.contentMaxWidth) - 2 * spacing.gutter;
  const width = items.length > 1 ? contentWidth - PEEK_WIDTH : contentWidth;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + spacing.gap}
      decelerationRate="fast"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {items.map(item => (
        <Touchable
          key={item.id}
          onPress={() => onPress(item)}
          onLongPress={() => onLongPress?.(item)}
          style={{ width }}
        >
          <FeaturedCard item={item} />
        </Touchable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    borderRadius: radii.card,
  },
  row: { marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
});

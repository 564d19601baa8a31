import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, getNameTone, Gradient, Icon, Row, Text, Touchable } from '@/components/ui';
import { useWeekdays } from '@/hooks/cards/useWeekdays';
import type { CardDetail } from '@/services/api/generated/types.gen';
import { createStylesHook, radii, spacing, usePalette } from '@/theme';

const FRIDAY = 5;

interface TimetableWeekProps {
  card: CardDetail;
  selectedWeekday: number;
  onSelect: (weekday: number) => void;
}

/** Today's next entry, and a column for each day. A weekend day shows once it is in use. */
export const TimetableWeek = ({ card, selectedWeekday, onSelect }: TimetableWeekProps) => {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const { tones } = usePalette();
  const nextItem = card.items.find(item => item.id === card.nextItemId);
  const columns = useWeekdays()
    .weekdays.map(weekday => ({
      ...weekday,
      items: card.items.filter(item => item.weekday === weekday.value),
    }))
    .filter(({ value, items }) => value <= FRIDAY || value === selectedWeekday || items.length > 0);

  return (
    <>
      <Gradient hasRings style={styles.next}>
        <Row>
          <Icon source={Clock} color="onGradient" size={26} />
          <Column fill gap="none">
            {nextItem && (
              <Text variant="secondary" color="onGradient">
                {t('nextToday', { at: nextItem.at })}
              </Text>
            )}
            <Text variant="header" color="onGradient">
              {nextItem?.text ?? t('nothingNext')}
            </Text>
          </Column>
        </Row>
      </Gradient>
      <Card style={styles.week}>
        <Row role="tablist" gap="xs" align="stretch">
          {columns.map(({ value, label, name, items }) => {
            const isSelected = value === selectedWeekday;
            return (
              <Touchable
                key={value}
                role="tab"
                aria-label={name}
                aria-selected={isSelected}
                onPress={() => onSelect(value)}
                style={styles.column}
              >
                <View style={[styles.heading, isSelected && styles.selectedHeading]}>
                  <Text variant="label" color={isSelected ? 'onPrimary' : 'mutedText'}>
                    {label}
                  </Text>
                </View>
                {items.map(item => {
                  const tone = item.done ? 'gray' : getNameTone(item.text);
                  return (
                    <View
                      key={item.id}
                      style={[styles.entry, { backgroundColor: tones[tone].tint }]}
                    >
                      <Text variant="caption" color={tone} numberOfLines={1}>
                        {item.at}
                      </Text>
                      <Text variant="badge" color={tone} numberOfLines={1}>
                        {item.text}
                      </Text>
                    </View>
                  );
                })}
              </Touchable>
            );
          })}
        </Row>
      </Card>
    </>
  );
};

const useStyles = createStylesHook(palette => ({
  next: { padding: spacing.gutter, borderRadius: radii.card },
  week: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  column: { flex: 1, minHeight: 44, gap: spacing.xs },
  heading: { alignItems: 'center', paddingVertical: 6, borderRadius: 8 },
  selectedHeading: { backgroundColor: palette.primary },
  entry: { paddingHorizontal: spacing.xs, paddingVertical: 2, borderRadius: 8 },
}));

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { addCalendarDays, formatPeriod, getDayBounds } from '@/utils/workHours';

interface PeriodNavigatorProps {
  period: { days: string[]; today: string };
  /** Receives a day of the previous or next period. */
  onChange: (day: string) => void;
}

export const PeriodNavigator = ({ period, onChange }: PeriodNavigatorProps) => {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const { firstDay, lastDay } = getDayBounds(period.days);

  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={t('previous')}
        onPress={() => onChange(addCalendarDays(firstDay, -1))}
      />
      <Text variant="strong">{formatPeriod(formatter, period.days)}</Text>
      <IconButton
        icon={ChevronRight}
        label={t('next')}
        isDisabled={lastDay >= period.today}
        onPress={() => onChange(addCalendarDays(lastDay, 1))}
      />
    </Row>
  );
};

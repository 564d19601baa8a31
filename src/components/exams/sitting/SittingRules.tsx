import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '@/components/ui';

export const SittingRules = () => {
  const { t } = useTranslation('exams');

  return (
    <RowGroup>
      <ListRow
        title={t('intro.offlineTitle')}
        subtitle={t('intro.offlineMessage')}
        leading={<IconTile icon={CloudCheck} tone="green" size={40} />}
      />
      <ListRow
        title={t('intro.timerTitle')}
        subtitle={t('intro.timerMessage')}
        leading={<IconTile icon={AlarmClock} tone="amber" size={40} />}
      />
    </RowGroup>
  );
};

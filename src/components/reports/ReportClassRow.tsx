import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { Badge, IconTile, ListRow } from '@/components/ui';
import type { ReportClass } from '@/services/api/generated/types.gen';
import { formatLevelAndRoom } from '@/utils/classNames';

interface ReportClassRowProps {
  schoolClass: ReportClass;
  onPress?: () => void;
}

export const ReportClassRow = ({ schoolClass, onPress }: ReportClassRowProps) => {
  const { t } = useTranslation('gradebook');

  return (
    <ListRow
      title={schoolClass.name}
      subtitle={formatLevelAndRoom(schoolClass)}
      leading={<IconTile {...LEARNING_AREA_STYLES[schoolClass.learningArea]} />}
      trailing={
        schoolClass.isPublished ? (
          <Badge tone="green" icon={Check} label={t('status.published')} />
        ) : (
          <Badge tone="amber" label={t('status.draft')} />
        )
      }
      onPress={onPress}
    />
  );
};

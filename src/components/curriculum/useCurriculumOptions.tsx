import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui';
import { zLearningArea, zLevel } from '@/services/api/generated/zod.gen';

import { LEARNING_AREA_STYLES } from './learningAreas';

export const useCurriculumOptions = () => {
  const { t } = useTranslation();

  return {
    levelOptions: zLevel.options.map(level => ({ value: level, label: t(`levels.${level}`) })),
    learningAreaOptions: zLearningArea.options.map(area => ({
      value: area,
      label: t(`learningAreas.${area}`),
      leading: <IconTile {...LEARNING_AREA_STYLES[area]} size={32} />,
    })),
  };
};

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurriculumOptions } from '@/components/curriculum/useCurriculumOptions';
import { Button, Chip, Row, Sheet, Text } from '@/components/ui';
import type { Level } from '@/services/api/generated/types.gen';

interface LevelButtonProps {
  /** Null is every level. */
  value: Level | null;
  onChange: (level: Level | null) => void;
}

export const LevelButton = ({ value, onChange }: LevelButtonProps) => {
  const { t } = useTranslation(['content', 'common']);
  const { levelOptions } = useCurriculumOptions();
  const [isOpen, setIsOpen] = useState(false);
  const label = value ? t(`common:levels.${value}`) : t('allLevels');

  const chooseLevel = (level: Level | null) => {
    setIsOpen(false);
    onChange(level);
  };
  const renderStage = (prefix: string) => (
    <Row gap="sm">
      {levelOptions
        .filter(option => option.value.startsWith(prefix))
        .map(option => (
          <Chip
            key={option.value}
            fill
            label={option.label}
            isSelected={option.value === value}
            onPress={() => chooseLevel(option.value)}
          />
        ))}
    </Row>
  );

  return (
    <>
      <Button
        variant="outline"
        isCompact
        icon={ChevronDown}
        label={label}
        accessibilityLabel={`${t('common:level')}: ${label}`}
        style={{ flexDirection: 'row-reverse' }}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('common:level')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text variant="label">{t('primary')}</Text>
        {renderStage('P')}
        <Text variant="label">{t('secondary')}</Text>
        {renderStage('M')}
        <Button variant="secondary" label={t('allLevels')} onPress={() => chooseLevel(null)} />
      </Sheet>
    </>
  );
};

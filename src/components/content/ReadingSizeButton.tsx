import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, OptionSheet, Text } from '@/components/ui';
import { READING_FONT_SIZES, useReadingSize, type ReadingSize } from '@/store/readingSize';

export const ReadingSizeButton = () => {
  const { t } = useTranslation('content');
  const { size } = useReadingSize();
  const [isOpen, setIsOpen] = useState(false);
  const options = Object.entries(READING_FONT_SIZES).map(([name, fontSize]) => ({
    value: name as ReadingSize,
    label: t(`textSizes.${name as ReadingSize}`),
    leading: (
      <Text aria-hidden variant="reading" style={{ fontSize, lineHeight: 36, minWidth: 44 }}>
        {t('textSizeSample')}
      </Text>
    ),
  }));

  return (
    <>
      <IconButton icon={ALargeSmall} label={t('textSize')} onPress={() => setIsOpen(true)} />
      <OptionSheet
        title={t('textSize')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={size}
        onChange={chosenSize => useReadingSize.setState({ size: chosenSize })}
      />
    </>
  );
};

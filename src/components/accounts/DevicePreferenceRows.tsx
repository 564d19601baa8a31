import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, IconTile, ListRow, OptionSheet } from '@/components/ui';
import { usePreferences } from '@/store/preferences';

const LANGUAGES = ['th', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

/** The language and appearance rows of a `RowGroup`. */
export const DevicePreferenceRows = () => {
  const { t } = useTranslation(['accounts', 'common']);
  const { language, theme } = usePreferences();
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListRow
        title={t('profile.language')}
        subtitle={t(`common:languages.${language}`)}
        leading={<IconTile icon={Languages} tone="purple" size={36} />}
        onPress={() => setOpenSheet('language')}
      />
      <Divider />
      <ListRow
        title={t('profile.theme')}
        subtitle={t(`profile.themes.${theme}`)}
        leading={<IconTile icon={SunMoon} tone="amber" size={36} />}
        onPress={() => setOpenSheet('theme')}
      />
      <OptionSheet
        title={t('profile.language')}
        isOpen={openSheet === 'language'}
        onClose={closeSheet}
        options={LANGUAGES.map(value => ({ value, label: t(`common:languages.${value}`) }))}
        value={language}
        onChange={value => usePreferences.setState({ language: value })}
      />
      <OptionSheet
        title={t('profile.theme')}
        isOpen={openSheet === 'theme'}
        onClose={closeSheet}
        options={THEMES.map(value => ({ value, label: t(`profile.themes.${value}`) }))}
        value={theme}
        onChange={value => usePreferences.setState({ theme: value })}
      />
    </>
  );
};

import Building from 'lucide-react-native/icons/building';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OrganisationSheet } from '@/components/organisations/OrganisationSheet';
import {
  Avatar,
  Button,
  IconTile,
  ListRow,
  OptionSheet,
  QueryView,
  RowGroup,
  RowSkeleton,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import { PERSISTED, useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { getAccountOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { usePreferences } from '@/store/preferences';

const LANGUAGES = ['th', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export const ProfileScreen = () => {
  const { t } = useTranslation(['accounts', 'common']);
  const { organisation } = useMembership();
  const { language, theme } = usePreferences();
  const accountQuery = useApiQuery({ ...getAccountOptions(), ...PERSISTED });
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState<'organisation' | 'language' | 'theme' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen variant="tab" title={t('common:tabs.Profile')}>
      <ScrollContent>
        <QueryView query={accountQuery} skeleton={<RowSkeleton rowCount={1} />}>
          {account => (
            <RowGroup>
              <ListRow
                title={account.displayName}
                subtitle={account.email ?? undefined}
                leading={<Avatar person={account} size={56} />}
              />
            </RowGroup>
          )}
        </QueryView>
        <RowGroup>
          <ListRow
            title={t('profile.switchOrganisation')}
            subtitle={organisation.name}
            leading={<IconTile icon={Building} tone="blue" />}
            onPress={() => setOpenSheet('organisation')}
          />
          <ListRow
            title={t('profile.language')}
            subtitle={t(`common:languages.${language}`)}
            leading={<IconTile icon={Languages} tone="purple" />}
            onPress={() => setOpenSheet('language')}
          />
          <ListRow
            title={t('profile.theme')}
            subtitle={t(`profile.themes.${theme}`)}
            leading={<IconTile icon={SunMoon} tone="amber" />}
            onPress={() => setOpenSheet('theme')}
          />
        </RowGroup>
        <Button variant="danger" icon={LogOut} label={t('signOut.action')} onPress={signOut} />
      </ScrollContent>
      <OrganisationSheet isOpen={openSheet === 'organisation'} onClose={closeSheet} />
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
    </Screen>
  );
};

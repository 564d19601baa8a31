import Backpack from 'lucide-react-native/icons/backpack';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Info from 'lucide-react-native/icons/info';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  IconTile,
  QueryView,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import {
  getStudentSocialSettingsOptions,
  saveStudentSocialSettingsMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { StudentSocialSettings } from '@/services/api/generated/types.gen';

const SECTIONS = [
  { name: 'chats', primary: 'canPrimaryChat', secondary: 'canSecondaryChat' },
  { name: 'posts', primary: 'canPrimaryPost', secondary: 'canSecondaryPost' },
] as const;

const STAGES = [
  { stage: 'primary', icon: Backpack, tone: 'amber' },
  { stage: 'secondary', icon: GraduationCap, tone: 'blue' },
] as const;

export const StudentSocialSettingsScreen = () => {
  const { t } = useTranslation('chat');
  const path = { orgId: useMembership().orgId };
  const query = useApiQuery(getStudentSocialSettingsOptions({ path }));
  const save = useApiMutation({
    ...saveStudentSocialSettingsMutation(),
    // Saves run in order, so that the last switch wins.
    scope: { id: 'studentSocialSettings' },
    onSuccess: () => query.refetch(),
  });

  const renderSections = (savedSettings: StudentSocialSettings) => {
    const settings = save.isPending ? save.variables.body : savedSettings;
    return SECTIONS.map(section => (
      <Fragment key={section.name}>
        <SectionHeader title={t(`studentSettings.${section.name}`)} />
        <RowGroup>
          {STAGES.map(({ stage, icon, tone }) => (
            <SwitchRow
              key={stage}
              title={t(`studentSettings.${section[stage]}`)}
              subtitle={t(`studentSettings.${stage}Levels`)}
              leading={<IconTile icon={icon} tone={tone} />}
              value={settings[section[stage]]}
              onChange={isOn =>
                save.mutate({ path, body: { ...settings, [section[stage]]: isOn } })
              }
            />
          ))}
        </RowGroup>
      </Fragment>
    ));
  };

  return (
    <Screen title={t('studentSettings.title')}>
      <ScrollContent onRefresh={query.refetch}>
        <Banner tone="blue" icon={Info} title={t('studentSettings.teacherNotice')} />
        <QueryView query={query}>{renderSections}</QueryView>
        <Text variant="secondary">{t('studentSettings.levelNotice')}</Text>
      </ScrollContent>
    </Screen>
  );
};

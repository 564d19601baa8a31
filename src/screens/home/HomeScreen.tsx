import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { UnreadChatsCard } from '@/components/chat/UnreadChatsCard';
import { AgendaList } from '@/components/home/AgendaList';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeTiles } from '@/components/home/HomeTiles';
import { SavedDocumentsLink } from '@/components/library/SavedDocumentsLink';
import { PendingJoinRequest } from '@/components/organisations/PendingJoinRequest';
import { SetupChecklistCard } from '@/components/organisations/SetupChecklistCard';
import {
  IconTile,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useHomeQuery } from '@/hooks/home/useHomeQuery';
import type { Home } from '@/services/api/generated/types.gen';
import { refreshOrganisations } from '@/services/session';
import { openPath } from '@/store/pendingLink';

const HomeContent = ({ home }: { home: Home }) => {
  const { t } = useTranslation(['home', 'common']);
  const isStudent = useMembership().organisation.role === 'student';
  const { getDayOffset } = useDateFormatter();
  const hasTomorrowItems = isStudent && home.agenda.some(item => getDayOffset(item.at) === 1);
  const toDoAction = { label: t('common:seeAll'), onPress: () => openPath('to-do') };

  return (
    <>
      {home.waitingJoinerCount > 0 && (
        <RowGroup>
          <ListRow
            title={t('waitingJoiners', { count: home.waitingJoinerCount })}
            leading={<IconTile icon={UserPlus} tone="amber" />}
            onPress={() => openPath('joiners')}
          />
        </RowGroup>
      )}
      {home.setupChecklist && <SetupChecklistCard checklist={home.setupChecklist} />}
      <SectionHeader
        title={hasTomorrowItems ? t('todayAndTomorrow') : t('today')}
        action={isStudent ? toDoAction : undefined}
      />
      <AgendaList items={home.agenda} />
      <UnreadChatsCard summary={home.unreadChats} />
      <HomeTiles tiles={home.tiles} />
    </>
  );
};

export const HomeScreen = () => {
  const isWaiting = useMembership().organisation.status === 'invited';
  const query = useHomeQuery();
  const isUnavailable = !query.data && (query.isPaused || query.isError);

  return (
    <Screen
      header={<HomeHeader home={query.data} fetchedAt={query.dataUpdatedAt} />}
      hasLightStatusBar
    >
      <ScrollContent onRefresh={isWaiting ? refreshOrganisations : query.refetch}>
        {isWaiting ? (
          <PendingJoinRequest />
        ) : (
          <QueryView query={query}>{home => <HomeContent home={home} />}</QueryView>
        )}
        {isUnavailable && <SavedDocumentsLink />}
      </ScrollContent>
    </Screen>
  );
};

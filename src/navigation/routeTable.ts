import type { RootStackParamList, TabName } from '@/routes';
import type { JoinedOrganisation } from '@/services/api/generated/types.gen';

import type { ScreenDefinition, SessionStage } from './definitions';
import { DOMAINS } from './domains';

const TAB_ORDER: TabName[] = ['Home', 'ClassList', 'TaskList', 'ChatList', 'Portal', 'Profile'];

const existsInStage = (stage: SessionStage, { stages = ['active'] }: { stages?: SessionStage[] }) =>
  stages.includes(stage);

export const getSessionStage = (
  isSignedIn: boolean,
  organisation: JoinedOrganisation | undefined
): SessionStage => {
  if (!isSignedIn) return 'signedOut';
  if (!organisation) return 'noOrganisation';
  return organisation.status === 'active' ? 'active' : 'waiting';
};

export const listScreens = (stage: SessionStage) =>
  DOMAINS.flatMap(domain => Object.entries(domain.screens))
    .map(([name, definition]) => ({
      name: name as keyof RootStackParamList,
      ...(definition as ScreenDefinition<object>),
    }))
    .filter(screen => existsInStage(stage, screen));

export const listTabs = (stage: SessionStage, organisation: JoinedOrganisation | undefined) =>
  TAB_ORDER.flatMap(name =>
    DOMAINS.flatMap(({ tabs }) => (tabs?.[name] ? [{ name, ...tabs[name] }] : []))
  ).filter(
    tab => existsInStage(stage, tab) && (!tab.orgType || tab.orgType === organisation?.type)
  );

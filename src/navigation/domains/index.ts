import type { DomainNavigation } from '@/navigation/definitions';

import { accountNavigation } from './accounts';
import { approvalNavigation } from './approvals';
import { assignmentNavigation } from './assignments';
import { cardNavigation } from './cards';
import { chatNavigation } from './chat';
import { checkInNavigation } from './checkIn';
import { classNavigation } from './classes';
import { contentNavigation } from './content';
import { discoverNavigation } from './discover';
import { examNavigation } from './exams';
import { fileNavigation } from './files';
import { formNavigation } from './forms';
import { gradebookNavigation } from './gradebook';
import { homeNavigation } from './home';
import { integrationNavigation } from './integrations';
import { libraryNavigation } from './library';
import { meetingNavigation } from './meetings';
import { notificationNavigation } from './notifications';
import { organisationNavigation } from './organisations';
import { portalNavigation } from './portal';
import { reportNavigation } from './reports';
import { schoolNavigation } from './schools';
import { taskNavigation } from './tasks';

export const DOMAINS: DomainNavigation[] = [
  accountNavigation,
  assignmentNavigation,
  classNavigation,
  fileNavigation,
  homeNavigation,
  notificationNavigation,
  schoolNavigation,
  contentNavigation,
  examNavigation,
  gradebookNavigation,
  reportNavigation,
  chatNavigation,
  meetingNavigation,
  portalNavigation,
  libraryNavigation,
  discoverNavigation,
  checkInNavigation,
  taskNavigation,
  formNavigation,
  cardNavigation,
  integrationNavigation,
  approvalNavigation,
  organisationNavigation,
];

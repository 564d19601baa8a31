import type { DomainNavigation } from '@/navigation/definitions';

import { accountNavigation } from './accounts';
import { libraryNavigation } from './library';
import { discoverNavigation } from './discover';
import { checkInNavigation } from './checkIn';
import { taskNavigation } from './tasks';
import { formNavigation } from './forms';
import { cardNavigation } from './cards';
import { integrationNavigation } from './integrations';
import { approvalNavigation } from './approvals';
import { assignmentNavigation } from './assignments';
import { chatNavigation } from './chat';
import { classNavigation } from './classes';
import { contentNavigation } from './content';
import { examNavigation } from './exams';
import { fileNavigation } from './files';
import { gradebookNavigation } from './gradebook';
import { homeNavigation } from './home';
import { meetingNavigation } from './meetings';
import { notificationNavigation } from './notifications';
import { organisationNavigation } from './organisations';
import { portalNavigation } from './portal';
import { reportNavigation } from './reports';
import { schoolNavigation } from './schools';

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

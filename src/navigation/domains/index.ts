import type { DomainNavigation } from '@/navigation/definitions';

import { accountNavigation } from './accounts';
import { assignmentNavigation } from './assignments';
import { classNavigation } from './classes';
import { fileNavigation } from './files';
import { homeNavigation } from './home';
import { organisationNavigation } from './organisations';

export const DOMAINS: DomainNavigation[] = [
  accountNavigation,
  assignmentNavigation,
  classNavigation,
  fileNavigation,
  homeNavigation,
  organisationNavigation,
];

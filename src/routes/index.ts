import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRouteParams } from './accounts';
import type { ApprovalRouteParams } from './approvals';
import type { AssignmentRouteParams } from './assignments';
import type { CardRouteParams } from './cards';
import type { ChatRouteParams } from './chat';
import type { CheckInRouteParams } from './checkIn';
import type { ClassRouteParams } from './classes';
import type { ContentRouteParams } from './content';
import type { DiscoverRouteParams } from './discover';
import type { ExamRouteParams } from './exams';
import type { FileRouteParams } from './files';
import type { FormRouteParams } from './forms';
import type { GradebookRouteParams } from './gradebook';
import type { IntegrationRouteParams } from './integrations';
import type { LibraryRouteParams } from './library';
import type { MeetingRouteParams } from './meetings';
import type { NotificationRouteParams } from './notifications';
import type { OrganisationRouteParams } from './organisations';
import type { PortalRouteParams } from './portal';
import type { ReportRouteParams } from './reports';
import type { SchoolRouteParams } from './schools';
import type { TaskRouteParams } from './tasks';

export type TabName = 'Home' | 'ClassList' | 'TaskList' | 'ChatList' | 'Portal' | 'Profile';

export type TabParamList = Record<TabName, undefined>;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountRouteParams &
  AssignmentRouteParams &
  ClassRouteParams &
  FileRouteParams &
  NotificationRouteParams &
  SchoolRouteParams &
  ContentRouteParams &
  ExamRouteParams &
  GradebookRouteParams &
  ReportRouteParams &
  ChatRouteParams &
  MeetingRouteParams &
  PortalRouteParams &
  LibraryRouteParams &
  DiscoverRouteParams &
  CheckInRouteParams &
  TaskRouteParams &
  FormRouteParams &
  CardRouteParams &
  IntegrationRouteParams &
  ApprovalRouteParams &
  OrganisationRouteParams;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the documented way to type useNavigation
    interface RootParamList extends RootStackParamList {}
  }
}

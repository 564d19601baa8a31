import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRouteParams } from './accounts';
import type { AssignmentRouteParams } from './assignments';
import type { ClassRouteParams } from './classes';
import type { FileRouteParams } from './files';
import type { OrganisationRouteParams } from './organisations';

export type TabName = 'Home' | 'ClassList' | 'TaskList' | 'ChatList' | 'Portal' | 'Profile';

export type TabParamList = Record<TabName, undefined>;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountRouteParams &
  AssignmentRouteParams &
  ClassRouteParams &
  FileRouteParams &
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

import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { IconSource } from '@/components/ui';
import type { RootStackParamList, ScreenProps, TabName } from '@/routes';
import type { OrganisationType } from '@/services/api/generated/types.gen';

/** How far the user has come. `waiting` is a membership that is not approved yet. */
export type SessionStage = 'signedOut' | 'noOrganisation' | 'waiting' | 'active';

export interface ScreenDefinition<Props> {
  /** A function, so that the screen's module is evaluated when it is first opened. */
  getComponent: () => ComponentType<Props>;
  /** The deep-link pattern, such as `classes/:classId`. */
  path?: string;
  /** The stages in which the screen exists. The default is `active` alone. */
  stages?: SessionStage[];
  options?: NativeStackNavigationOptions;
}

export interface TabDefinition {
  getComponent: () => ComponentType;
  path: string;
  icon: IconSource;
  stages?: SessionStage[];
  orgType?: OrganisationType;
  /** Drawn on the icon's corner, such as an unread count. */
  Badge?: ComponentType;
}

/** All that a domain adds to the app's navigation. */
export interface DomainNavigation<Params = Partial<RootStackParamList>> {
  screens: {
    [Name in keyof Params]: ScreenDefinition<ScreenProps<Name & keyof RootStackParamList>>;
  };
  tabs?: Partial<Record<TabName, TabDefinition>>;
  /** Mounted above screens and sheets while a membership is active, for queues and app-wide listeners. */
  Overlay?: ComponentType;
}

export const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

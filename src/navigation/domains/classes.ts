import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { ClassRouteParams } from '@/routes/classes';
import { AddClassMembersScreen } from '@/screens/classes/AddClassMembersScreen';
import { AnnouncementFormScreen } from '@/screens/classes/AnnouncementFormScreen';
import { AnnouncementScreen } from '@/screens/classes/AnnouncementScreen';
import { ArchivedClassesScreen } from '@/screens/classes/ArchivedClassesScreen';
import { ClassDetailScreen } from '@/screens/classes/ClassDetailScreen';
import { ClassFormScreen } from '@/screens/classes/ClassFormScreen';
import { ClassListScreen } from '@/screens/classes/ClassListScreen';
import { ClassResourcesScreen } from '@/screens/classes/ClassResourcesScreen';
import { NewRollCallScreen } from '@/screens/classes/NewRollCallScreen';
import { RollCallListScreen } from '@/screens/classes/RollCallListScreen';
import { RollCallScreen } from '@/screens/classes/RollCallScreen';

export const classNavigation: DomainNavigation<ClassRouteParams> = {
  screens: {
    ClassForm: { getComponent: () => ClassFormScreen, path: 'classes/new', options: MODAL_OPTIONS },
    ClassDetail: { getComponent: () => ClassDetailScreen, path: 'classes/:classId' },
    ArchivedClasses: { getComponent: () => ArchivedClassesScreen, path: 'classes/archived' },
    AddClassMembers: { getComponent: () => AddClassMembersScreen, options: MODAL_OPTIONS },
    ClassResources: {
      getComponent: () => ClassResourcesScreen,
      path: 'classes/:classId/resources',
    },
    AnnouncementForm: { getComponent: () => AnnouncementFormScreen, options: MODAL_OPTIONS },
    Announcement: { getComponent: () => AnnouncementScreen, path: 'announcements/:announcementId' },
    RollCallList: { getComponent: () => RollCallListScreen, path: 'classes/:classId/roll-calls' },
    NewRollCall: {
      getComponent: () => NewRollCallScreen,
      path: 'classes/:classId/roll-calls/new',
      options: MODAL_OPTIONS,
    },
    RollCall: { getComponent: () => RollCallScreen, options: MODAL_OPTIONS },
  },
  tabs: {
    ClassList: {
      getComponent: () => ClassListScreen,
      path: 'classes',
      icon: GraduationCap,
      orgType: 'school',
    },
  },
};

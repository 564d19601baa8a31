import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { ClassRouteParams } from '@/routes/classes';
import { AddStudentsScreen } from '@/screens/classes/AddStudentsScreen';
import { ClassDetailScreen } from '@/screens/classes/ClassDetailScreen';
import { ClassFormScreen } from '@/screens/classes/ClassFormScreen';
import { ClassListScreen } from '@/screens/classes/ClassListScreen';

export const classNavigation: DomainNavigation<ClassRouteParams> = {
  screens: {
    ClassForm: { getComponent: () => ClassFormScreen, path: 'classes/new', options: MODAL_OPTIONS },
    ClassDetail: { getComponent: () => ClassDetailScreen, path: 'classes/:classId' },
    AddStudents: { getComponent: () => AddStudentsScreen, options: MODAL_OPTIONS },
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

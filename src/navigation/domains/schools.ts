import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { SchoolRouteParams } from '@/routes/schools';
import { HomeroomDetailScreen } from '@/screens/schools/HomeroomDetailScreen';
import { HomeroomFormScreen } from '@/screens/schools/HomeroomFormScreen';
import { HomeroomListScreen } from '@/screens/schools/HomeroomListScreen';
import { HomeroomTeacherScreen } from '@/screens/schools/HomeroomTeacherScreen';
import { RolloverScreen } from '@/screens/schools/RolloverScreen';
import { RosterImportScreen } from '@/screens/schools/RosterImportScreen';
import { SchoolStudentFormScreen } from '@/screens/schools/SchoolStudentFormScreen';
import { TermListScreen } from '@/screens/schools/TermListScreen';

export const schoolNavigation: DomainNavigation<SchoolRouteParams> = {
  screens: {
    HomeroomList: { getComponent: () => HomeroomListScreen, path: 'homerooms' },
    HomeroomDetail: { getComponent: () => HomeroomDetailScreen, path: 'homerooms/:homeroomId' },
    HomeroomForm: { getComponent: () => HomeroomFormScreen, options: MODAL_OPTIONS },
    HomeroomTeacher: { getComponent: () => HomeroomTeacherScreen, options: MODAL_OPTIONS },
    SchoolStudentForm: { getComponent: () => SchoolStudentFormScreen, options: MODAL_OPTIONS },
    RosterImport: { getComponent: () => RosterImportScreen, path: 'roster-import' },
    TermList: { getComponent: () => TermListScreen, path: 'terms' },
    Rollover: { getComponent: () => RolloverScreen, path: 'rollover' },
  },
};

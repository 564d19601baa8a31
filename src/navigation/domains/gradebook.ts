import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { GradebookRouteParams } from '@/routes/gradebook';
import { GradebookScreen } from '@/screens/gradebook/GradebookScreen';
import { GradeCorrectionsScreen } from '@/screens/gradebook/GradeCorrectionsScreen';
import { GradePublishingScreen } from '@/screens/gradebook/GradePublishingScreen';
import { GradeWeightsScreen } from '@/screens/gradebook/GradeWeightsScreen';
import { ScoreColumnFormScreen } from '@/screens/gradebook/ScoreColumnFormScreen';
import { ScoreEntryScreen } from '@/screens/gradebook/ScoreEntryScreen';
import { ScoreImportScreen } from '@/screens/gradebook/ScoreImportScreen';
import { StudentResultScreen } from '@/screens/gradebook/StudentResultScreen';

export const gradebookNavigation: DomainNavigation<GradebookRouteParams> = {
  screens: {
    Gradebook: { getComponent: () => GradebookScreen, path: 'classes/:classId/gradebook' },
    ScoreEntry: { getComponent: () => ScoreEntryScreen },
    ScoreColumnForm: { getComponent: () => ScoreColumnFormScreen, options: MODAL_OPTIONS },
    GradeWeights: { getComponent: () => GradeWeightsScreen, options: MODAL_OPTIONS },
    StudentResult: { getComponent: () => StudentResultScreen },
    ScoreImport: { getComponent: () => ScoreImportScreen, options: MODAL_OPTIONS },
    GradePublishing: { getComponent: () => GradePublishingScreen },
    GradeCorrections: { getComponent: () => GradeCorrectionsScreen },
  },
};

import { useMembership } from '@/hooks/app/useMembership';

import { RunningScoreList } from './RunningScoreList';
import { TeacherScoreSummary } from './TeacherScoreSummary';

/** The scrolling body of a class's Scores tab. */
export const ClassScoresTab = ({ classId }: { classId: string }) =>
  useMembership().hasPermission('teach') ? (
    <TeacherScoreSummary classId={classId} />
  ) : (
    <RunningScoreList classId={classId} />
  );

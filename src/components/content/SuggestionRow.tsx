import { useNavigation } from '@react-navigation/native';

import type { LessonSuggestion } from '@/services/api/generated/types.gen';

import { describeLesson, LessonRow } from './LessonRow';

export const SuggestionRow = ({ suggestion }: { suggestion: LessonSuggestion }) => {
  const navigation = useNavigation();
  const { lesson, standardCode } = suggestion;

  return (
    <LessonRow
      lesson={lesson}
      subtitle={`${describeLesson(lesson)} · ${standardCode}`}
      onPress={() => navigation.navigate('Lesson', { itemId: lesson.id })}
    />
  );
};

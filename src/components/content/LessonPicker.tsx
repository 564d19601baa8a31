import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  ChoiceRow,
  Column,
  Field,
  IconButton,
  QueryView,
  RowGroup,
  RowSkeleton,
  SearchField,
  Sheet,
  Text,
} from '@/components/ui';
import { useLessonListQuery } from '@/hooks/content/useCatalogueQueries';
import type { LearningArea, LessonSummary, Level } from '@/services/api/generated/types.gen';

import { describeLesson, LessonRow } from './LessonRow';
import { LessonThumbnail } from './LessonThumbnail';

interface LessonPickerProps {
  label: string;
  value: LessonSummary[];
  onChange: (lessons: LessonSummary[]) => void;
  /** The class's level and area, which the search starts with. */
  level?: Level;
  learningArea?: LearningArea;
  error?: string;
}

/** A form field that lists the chosen lessons and opens a catalogue search. */
export const LessonPicker = (props: LessonPickerProps) => {
  const { label, value, onChange, level, learningArea, error } = props;
  const { t } = useTranslation(['content', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const [hasLevelFilter, setHasLevelFilter] = useState(true);
  const [hasAreaFilter, setHasAreaFilter] = useState(true);
  const query = useLessonListQuery(
    {
      search,
      level: hasLevelFilter ? level : undefined,
      learningArea: hasAreaFilter ? learningArea : undefined,
    },
    isOpen
  );

  const isChosen = (lesson: LessonSummary) => value.some(chosen => chosen.id === lesson.id);
  const toggleLesson = (lesson: LessonSummary) =>
    onChange(isChosen(lesson) ? value.filter(({ id }) => id !== lesson.id) : [...value, lesson]);
  const chooseLesson = (lesson: LessonSummary) => {
    toggleLesson(lesson);
    setIsOpen(false);
  };

  return (
    <Field label={label} error={error}>
      <Column gap="sm">
        {value.length > 0 && (
          <RowGroup>
            {value.map(lesson => (
              <LessonRow
                key={lesson.id}
                lesson={lesson}
                actions={
                  <IconButton
                    icon={X}
                    label={t('picker.remove', { title: lesson.title })}
                    color="mutedText"
                    onPress={() => toggleLesson(lesson)}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
        <Button
          variant="outline"
          icon={Plus}
          label={t('picker.add')}
          onPress={() => setIsOpen(true)}
        />
      </Column>
      <Sheet title={t('picker.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SearchField placeholder={t('search')} value={search} onChangeText={setSearch} />
        <ChipRow>
          {level && (
            <Chip
              label={t(`common:levels.${level}`)}
              isSelected={hasLevelFilter}
              onPress={() => setHasLevelFilter(!hasLevelFilter)}
            />
          )}
          {learningArea && (
            <Chip
              label={t(`common:learningAreas.${learningArea}`)}
              isSelected={hasAreaFilter}
              onPress={() => setHasAreaFilter(!hasAreaFilter)}
            />
          )}
        </ChipRow>
        <QueryView query={query} skeleton={<RowSkeleton />}>
          {() => (
            <Column gap="none">
              {query.items.length === 0 && <Text color="mutedText">{t('picker.empty')}</Text>}
              {query.items.map(lesson => (
                <ChoiceRow
                  key={lesson.id}
                  role="checkbox"
                  title={lesson.title}
                  subtitle={`${t(`common:levels.${lesson.level}`)} · ${describeLesson(lesson)}`}
                  leading={<LessonThumbnail lesson={lesson} />}
                  isChecked={isChosen(lesson)}
                  onPress={() => chooseLesson(lesson)}
                />
              ))}
            </Column>
          )}
        </QueryView>
        {query.hasNextPage && (
          <Button
            variant="link"
            label={t('picker.showMore')}
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </Sheet>
    </Field>
  );
};

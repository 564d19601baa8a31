import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLesson } from '@/components/content/LessonRow';
import {
  Banner,
  Button,
  Column,
  Field,
  IconButton,
  IconTile,
  ListRow,
  PickerButton,
  QueryView,
  RowSkeleton,
  SearchField,
  Sheet,
  Tabs,
  Text,
  type ListQueryState,
} from '@/components/ui';
import { useLessonListQuery } from '@/hooks/content/useCatalogueQueries';
import type {
  ExamPaperSummary,
  ExamSourceKind,
  LessonSummary,
} from '@/services/api/generated/types.gen';
import { zExamSourceKind } from '@/services/api/generated/zod.gen';
import { joinDetails } from '@/utils/text';

export type ExamSourceChoice =
  { kind: 'paper'; id: string } | { kind: 'pastExam'; id: string; item: LessonSummary };

interface ExamSourceFieldProps {
  paperQuery: ListQueryState<ExamPaperSummary>;
  /** The chosen paper or past exam, once it exists. */
  source: { kind: ExamSourceKind; title: string; questionCount: number } | undefined;
  error?: string;
  onChange: (choice: ExamSourceChoice) => void;
}

/** Chooses an exam's questions: one of the teacher's papers, a new one, or the catalogue's. */
export const ExamSourceField = ({ paperQuery, source, error, onChange }: ExamSourceFieldProps) => {
  const { t } = useTranslation(['exams', 'common']);
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [kind, setKind] = useState<ExamSourceKind>('paper');
  const [search, setSearch] = useState('');
  const catalogueQuery = useLessonListQuery({ kind: 'pastExam', search }, kind === 'pastExam');
  const query = kind === 'paper' ? paperQuery : catalogueQuery;

  const chooseSource = (choice: ExamSourceChoice) => {
    setIsOpen(false);
    onChange(choice);
  };

  const openEditor = (paperId: string, isNew = false) => {
    chooseSource({ kind: 'paper', id: paperId });
    navigation.navigate('ExamPaperEditor', { paperId, isNew });
  };

  const newPaperButton = (
    <Button
      variant="secondary"
      icon={Plus}
      label={t('source.newPaper')}
      onPress={() => openEditor(randomUUID(), true)}
    />
  );

  const renderPaper = ({ id, title, questionCount, isComplete }: ExamPaperSummary) => (
    <ListRow
      key={id}
      title={title}
      subtitle={joinDetails(
        t('questionCount', { count: questionCount }),
        !isComplete && t('source.incomplete')
      )}
      leading={<IconTile icon={FileText} tone={isComplete ? 'blue' : 'amber'} />}
      actions={
        <IconButton
          icon={Pencil}
          label={t('source.edit', { title })}
          onPress={() => openEditor(id)}
        />
      }
      onPress={() => (isComplete ? chooseSource({ kind: 'paper', id }) : openEditor(id))}
    />
  );

  const renderPastExam = (item: LessonSummary) => (
    <ListRow
      key={item.id}
      title={item.title}
      subtitle={joinDetails(t(`common:levels.${item.level}`), describeLesson(item))}
      leading={<IconTile icon={LibraryBig} tone="amber" />}
      onPress={() => chooseSource({ kind: 'pastExam', id: item.id, item })}
    />
  );

  return (
    <>
      <Field label={t('source.label')} error={error}>
        <PickerButton
          label={t('source.label')}
          placeholder={t('source.placeholder')}
          valueText={
            source && joinDetails(source.title, t('questionCount', { count: source.questionCount }))
          }
          isInvalid={!!error}
          onPress={() => setIsOpen(true)}
        />
      </Field>
      {source?.kind === 'pastExam' && (
        <Banner tone="amber" icon={Info} title={t('source.catalogueWarning')} />
      )}
      {newPaperButton}
      <Sheet title={t('source.label')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Tabs
          variant="segmented"
          options={zExamSourceKind.options.map(value => ({
            value,
            label: t(`source.kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
        {kind === 'pastExam' && (
          <SearchField placeholder={t('source.search')} value={search} onChangeText={setSearch} />
        )}
        <QueryView<unknown> query={query} skeleton={<RowSkeleton />}>
          {() => (
            <Column gap="none">
              {query.items.length === 0 && (
                <Text color="mutedText">{t(`source.empty.${kind}`)}</Text>
              )}
              {kind === 'paper'
                ? paperQuery.items.map(renderPaper)
                : catalogueQuery.items.map(renderPastExam)}
            </Column>
          )}
        </QueryView>
        {kind === 'paper' && !!query.data && query.items.length === 0 && newPaperButton}
        {query.hasNextPage && (
          <Button
            variant="link"
            label={t('common:more')}
            isBusy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage?.()}
          />
        )}
      </Sheet>
    </>
  );
};

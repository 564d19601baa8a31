import { StackActions, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, Column, RowGroup, SectionHeader, Text } from '@/components/ui';
import { useCurriculumStandards } from '@/hooks/content/useCurriculumStandards';
import type { LessonContent, LessonDetail } from '@/services/api/generated/types.gen';

import { LessonRow } from './LessonRow';
import { ReportLessonSheet } from './ReportLessonSheet';

const LessonFacts = ({ lesson, content }: { lesson: LessonDetail; content: LessonContent }) => {
  const { t } = useTranslation('content');
  const { describeStandard } = useCurriculumStandards();
  const facts = [
    { label: t('standards'), value: lesson.standardCodes.map(describeStandard).join('\n') },
    { label: t('indicator'), value: content.indicator },
    { label: t('source'), value: content.source },
    { label: t('licence'), value: t(`licences.${content.licence}`) },
  ];

  return (
    <Card>
      {facts
        .filter(fact => fact.value)
        .map(({ label, value }) => (
          <Column key={label} gap="none">
            <Text variant="secondary">{label}</Text>
            <Text>{value}</Text>
          </Column>
        ))}
    </Card>
  );
};

/** What follows a lesson's content: its unit, its credits, and the way to report it. */
export const LessonAppendix = ({ lesson }: { lesson: LessonDetail }) => {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  const [isReporting, setIsReporting] = useState(false);

  return (
    <>
      {lesson.unitLessons.some(other => other.id !== lesson.id) && (
        <>
          <SectionHeader title={lesson.unit} />
          <RowGroup>
            {lesson.unitLessons.map(other =>
              other.id === lesson.id ? (
                <LessonRow
                  key={other.id}
                  lesson={other}
                  trailing={<Badge tone="cyan" label={t('currentLesson')} />}
                />
              ) : (
                <LessonRow
                  key={other.id}
                  lesson={other}
                  onPress={() =>
                    navigation.dispatch(StackActions.replace('Lesson', { itemId: other.id }))
                  }
                />
              )
            )}
          </RowGroup>
        </>
      )}
      {lesson.content && (
        <>
          <SectionHeader title={t('about')} />
          <LessonFacts lesson={lesson} content={lesson.content} />
        </>
      )}
      {lesson.allowedActions.includes('report') && (
        <Button
          variant="link"
          icon={Flag}
          label={t('report.title')}
          onPress={() => setIsReporting(true)}
        />
      )}
      <ReportLessonSheet
        itemId={lesson.id}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
};

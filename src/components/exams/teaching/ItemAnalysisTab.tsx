import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberTile } from '@/components/exams/NumberTile';
import { RichTextView } from '@/components/richText/RichTextView';
import {
  Badge,
  Banner,
  Card,
  ChipFilter,
  Column,
  EmptyState,
  PaginatedList,
  Row,
  Sheet,
  Text,
} from '@/components/ui';
import { useExamAnalysisQuery } from '@/hooks/exams/useExamQueries';
import type { ClassExamDetail, ExamItemStatistics } from '@/services/api/generated/types.gen';
import { getChoiceLabel } from '@/utils/examQuestions';
import { joinDetails } from '@/utils/text';

import { ItemDetail } from './ItemDetail';
import { VERDICT_TONES } from './verdictTones';

const needsReview = ({ verdict }: ExamItemStatistics) =>
  !['good', 'voided', 'noData'].includes(verdict);

export const ItemAnalysisTab = ({ exam }: { exam: ClassExamDetail }) => {
  const { t } = useTranslation(['exams', 'common']);
  const query = useExamAnalysisQuery(exam.id);
  const [isFiltered, setIsFiltered] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const analysis = query.data;
  const items = analysis?.items.map((item, index) => ({ ...item, index })) ?? [];
  const reviewItems = items.filter(needsReview);

  const renderItem = (item: (typeof items)[number]) => {
    const { index, verdict, answerIndex, difficulty, discrimination } = item;
    const { questions = [], labelStyle = 'thai' } = analysis?.paper ?? {};
    const stem = questions[index]?.stem;
    return (
      <Card
        onPress={() => {
          setSelectedIndex(index);
          setIsSheetOpen(true);
        }}
      >
        <Row>
          <NumberTile number={index + 1} tone={VERDICT_TONES[verdict]} />
          <Column fill>
            <Text variant="secondary">
              {joinDetails(
                answerIndex !== null &&
                  t('keyIs', { label: getChoiceLabel(labelStyle, answerIndex) }),
                difficulty !== null && `p\u00A0${difficulty.toFixed(2)}`,
                discrimination !== null && `r\u00A0${discrimination.toFixed(2)}`
              )}
            </Text>
          </Column>
          {verdict !== 'noData' && (
            <Badge tone={VERDICT_TONES[verdict]} label={t(`analysis.verdicts.${verdict}`)} />
          )}
        </Row>
        {stem && <RichTextView content={stem} fontSize={16} isInteractive={false} />}
      </Card>
    );
  };

  const header = !!analysis?.takerCount && (
    <Column>
      <ChipFilter
        value={isFiltered}
        onChange={setIsFiltered}
        options={[
          { value: false, label: `${t('common:all')} ${items.length}` },
          { value: true, label: `${t('analysis.needsReview')} ${reviewItems.length}` },
        ]}
      />
      {analysis.isSmallSample && (
        <Banner tone="amber" icon={Info} title={t('analysis.smallSample')} />
      )}
    </Column>
  );

  return (
    <>
      <PaginatedList
        query={{ ...query, items: isFiltered ? reviewItems : items }}
        header={header}
        getKey={item => String(item.index)}
        renderItem={renderItem}
        emptyState={<EmptyState icon={CircleCheck} tone="green" title={t('analysis.allGood')} />}
      />
      <Sheet
        title={t('questionNumber', { number: selectedIndex + 1 })}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {analysis && (
          <ItemDetail
            key={selectedIndex}
            exam={exam}
            analysis={analysis}
            questionIndex={selectedIndex}
          />
        )}
      </Sheet>
    </>
  );
};

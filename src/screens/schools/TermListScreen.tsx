import Archive from 'lucide-react-native/icons/archive';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';

import { TermDatesCard } from '@/components/schools/TermDatesCard';
import {
  Button,
  IconTile,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useTermListQuery } from '@/hooks/schools/useSchoolQueries';
import type { ScreenProps } from '@/routes';

export const TermListScreen = ({ navigation }: ScreenProps<'TermList'>) => {
  const { t } = useTranslation(['schools', 'common']);
  const { formatDate } = useDateFormatter();
  const query = useTermListQuery();

  return (
    <Screen
      title={t('terms.title')}
      footer={
        <Button
          fill
          icon={CalendarPlus}
          label={t('rollover.title')}
          onPress={() => navigation.navigate('Rollover')}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {([currentTerm, ...earlierTerms]) => (
            <>
              {currentTerm && <TermDatesCard key={currentTerm.id} term={currentTerm} />}
              {earlierTerms.length > 0 && (
                <>
                  <SectionHeader title={t('terms.earlier')} />
                  <RowGroup>
                    {earlierTerms.map(term => (
                      <ListRow
                        key={term.id}
                        title={t('common:term', { label: term.label })}
                        subtitle={`${formatDate(term.startsOn)} – ${formatDate(term.endsOn)}`}
                        leading={<IconTile icon={Archive} tone="gray" />}
                      />
                    ))}
                  </RowGroup>
                </>
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};

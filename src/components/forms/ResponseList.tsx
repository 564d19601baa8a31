import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { Avatar, EmptyState, IconTile, ListRow, PaginatedList } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useFormResponseListQuery } from '@/hooks/formTemplates/useFormQueries';
import type { FormAnswerPreview } from '@/services/api/generated/types.gen';
import { joinDetails } from '@/utils/text';

import { RESPONSE_TONES, ResponseStatusBadge } from './ResponseStatusBadge';

/** One form's responses by person, or without `templateId`, the user's own by form. */
export const ResponseList = ({ templateId }: { templateId?: string }) => {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const { formatDayAndTime, formatPattern } = useDateFormatter();

  const describeAnswer = ({ label, type, value }: FormAnswerPreview) => {
    if (type === 'date') return formatPattern(value, 'd MMM');
    return type === 'number' ? `${label} ${value}` : value.replace(/\s+/g, ' ');
  };

  return (
    <PaginatedList
      query={useFormResponseListQuery(templateId)}
      isGrouped
      getKey={response => response.id}
      emptyState={
        <EmptyState
          icon={Inbox}
          tone="green"
          title={t('noResponses.title')}
          message={t(templateId ? 'noResponses.form' : 'noResponses.own')}
        />
      }
      renderItem={({ id, title, person, status, submittedAt, answerPreviews }) => (
        <ListRow
          title={templateId ? person.displayName : title}
          subtitle={[
            formatDayAndTime(submittedAt),
            joinDetails(...answerPreviews.map(describeAnswer)),
          ]
            .join('\n')
            .trim()}
          leading={
            templateId ? (
              <Avatar person={person} />
            ) : (
              <IconTile icon={ClipboardCheck} tone={RESPONSE_TONES[status]} />
            )
          }
          trailing={<ResponseStatusBadge status={status} />}
          onPress={() => navigation.navigate('FormResponse', { responseId: id })}
        />
      )}
    />
  );
};

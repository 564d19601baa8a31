import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { Avatar, EmptyState, IconTile, ListRow, PaginatedList } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useFormResponseListQuery } from '@/hooks/formTemplates/useFormQueries';

import { RESPONSE_TONES, ResponseStatusBadge } from './ResponseStatusBadge';

/** One form's responses by person, or without `templateId`, the user's own by form. */
export const ResponseList = ({ templateId }: { templateId?: string }) => {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const { formatDayAndTime } = useDateFormatter();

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
      renderItem={({ id, title, person, status, submittedAt }) => (
        <ListRow
          title={templateId ? person.displayName : title}
          subtitle={formatDayAndTime(submittedAt)}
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

import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, EmptyState, PaginatedList, Row, Screen, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useContentReportsQuery } from '@/hooks/content/useWorkspaceQueries';
import type { ScreenProps } from '@/routes';
import { resolveContentReportMutation } from '@/services/api/generated/@tanstack/react-query.gen';

export const ContentReportsScreen = ({ navigation }: ScreenProps<'ContentReports'>) => {
  const { t } = useTranslation('content');
  const { orgId } = useMembership();
  const { formatDay } = useDateFormatter();
  const query = useContentReportsQuery();
  const resolve = useApiMutation(resolveContentReportMutation());

  return (
    <Screen title={t('reports.title')}>
      <PaginatedList
        query={query}
        getKey={report => report.id}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            tone="green"
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
          />
        }
        renderItem={({ id, itemId, itemTitle, reason, note, createdAt }) => (
          <Card>
            <Row justify="space-between" wrap>
              <Badge tone="red" icon={Flag} label={t(`report.reasons.${reason}`)} />
              <Text variant="secondary">{formatDay(createdAt)}</Text>
            </Row>
            <Text variant="strong">{itemTitle}</Text>
            {!!note && <Text>{note}</Text>}
            <Row gap="sm" wrap>
              <Button
                variant="outline"
                isCompact
                icon={Pencil}
                label={t('reports.editLesson')}
                onPress={() => navigation.navigate('ContentItemEditor', { itemId })}
              />
              <Button
                variant="solid"
                isCompact
                icon={Check}
                label={t('reports.resolve')}
                isBusy={resolve.isPending && resolve.variables.path.reportId === id}
                onPress={() => resolve.mutate({ path: { orgId, reportId: id } })}
              />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
};

import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { FileList } from '@/components/files/FileList';
import { Avatar, Badge, Button, Card, Column, Row, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import {
  dismissModerationReportMutation,
  removeReportedContentMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { ModerationReportSummary } from '@/services/api/generated/types.gen';
import { askConfirmation } from '@/store/feedback';
import { createStylesHook, radii, spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

export const ModerationReportCard = ({ report }: { report: ModerationReportSummary }) => {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const { formatDayAndTime } = useDateFormatter();
  const path = { orgId: useMembership().orgId, reportId: report.id };
  const removal = useApiMutation(removeReportedContentMutation());
  const dismissal = useApiMutation(dismissModerationReportMutation());
  const { author, reporter, text, files, status } = report;

  const confirmRemoval = async () => {
    const isConfirmed = await askConfirmation({
      title: t('moderation.removeTitle'),
      message: t('moderation.removeMessage'),
      confirmLabel: t('moderation.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ path });
  };

  return (
    <Card>
      <Row>
        <Avatar person={author} size={40} />
        <Column fill gap="none">
          <Text variant="strong" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="secondary">{t(`moderation.kinds.${report.targetKind}`)}</Text>
        </Column>
        {status !== 'open' && (
          <Badge
            tone={status === 'removed' ? 'red' : 'green'}
            label={t(`moderation.statuses.${status}`)}
          />
        )}
      </Row>
      {(!!text || files.length > 0) && (
        <Column gap="none" style={styles.content}>
          {!!text && <Text>{text}</Text>}
          <FileList files={files} />
        </Column>
      )}
      <Column gap="xs" align="flex-start">
        <Badge tone="amber" icon={Flag} label={t(`report.reasons.${report.reason}`)} />
        <Text variant="secondary">
          {joinDetails(
            t('moderation.reportedBy', { name: reporter.displayName }),
            formatDayAndTime(report.createdAt)
          )}
        </Text>
      </Column>
      {status === 'open' && (
        <Row>
          <Button
            fill
            variant="secondary"
            icon={Check}
            label={t('moderation.dismiss')}
            isBusy={dismissal.isPending}
            onPress={() => dismissal.mutate({ path })}
          />
          <Button
            fill
            variant="danger"
            icon={Trash}
            label={t('moderation.remove')}
            isBusy={removal.isPending}
            onPress={confirmRemoval}
          />
        </Row>
      )}
    </Card>
  );
};

const useStyles = createStylesHook(palette => ({
  content: { padding: spacing.gap, borderRadius: radii.input, backgroundColor: palette.background },
}));

import Check from 'lucide-react-native/icons/check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Image from 'lucide-react-native/icons/image';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Card,
  Column,
  IconButton,
  IconTile,
  ListRow,
  ProgressBar,
  Row,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { dismissSetupChecklistMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { SetupChecklist } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';

const STEPS = {
  importRoster: { icon: FileSpreadsheet, tone: 'blue', path: 'roster-import' },
  inviteStaff: { icon: Mail, tone: 'purple', path: 'invitations' },
  assignTeachers: { icon: Users, tone: 'pink', path: 'homerooms' },
  printSlips: { icon: Printer, tone: 'amber', path: 'homerooms' },
  addLogo: { icon: Image, tone: 'pink', path: 'organisation-settings' },
} as const;

export const SetupChecklistCard = ({ checklist: { steps } }: { checklist: SetupChecklist }) => {
  const { t } = useTranslation(['organisations', 'common']);
  const { orgId } = useMembership();
  const dismissal = useApiMutation(dismissSetupChecklistMutation());
  const doneCount = steps.filter(step => step.isDone).length;
  const progress = t('checklist.progress', { doneCount, stepCount: steps.length });

  return (
    <Card>
      <Row>
        <Column fill gap="none">
          <Text role="heading" variant="header">
            {t('checklist.title')}
          </Text>
          <Text variant="secondary">{progress}</Text>
        </Column>
        <IconButton
          icon={X}
          label={t('checklist.dismiss')}
          color="mutedText"
          onPress={() => dismissal.mutate({ path: { orgId } })}
        />
      </Row>
      <Column gap="none">
        <ProgressBar
          label={progress}
          segments={[{ fraction: doneCount / steps.length, tone: 'green' }]}
        />
        {steps.map(({ kind, isDone }) => (
          <ListRow
            key={kind}
            title={t(`checklist.steps.${kind}`)}
            titleColor={isDone ? 'mutedText' : 'text'}
            leading={<IconTile icon={STEPS[kind].icon} tone={STEPS[kind].tone} size={32} />}
            trailing={
              isDone ? <Badge tone="green" icon={Check} label={t('common:done')} /> : undefined
            }
            onPress={() => openPath(STEPS[kind].path)}
          />
        ))}
      </Column>
    </Card>
  );
};

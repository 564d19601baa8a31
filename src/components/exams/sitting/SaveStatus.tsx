import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';

interface SaveStatusProps {
  unsentCount: number;
  hasSyncFailed: boolean;
}

export const SaveStatus = ({ unsentCount, hasSyncFailed }: SaveStatusProps) => {
  const { t } = useTranslation('exams');
  const unsentText = t('sitting.unsentCount', { count: unsentCount });
  const states = {
    saved: { icon: CloudCheck, color: 'green', text: t('sitting.saved') },
    saving: { icon: CloudUpload, color: 'mutedText', text: t('sitting.saving') },
    unsent: { icon: CloudOff, color: 'amber', text: unsentText },
  } as const;
  const pendingState = hasSyncFailed ? states.unsent : states.saving;
  const state = unsentCount === 0 ? states.saved : pendingState;

  return (
    <Row gap="xs">
      <Icon source={state.icon} color={state.color} size={14} />
      <Text variant="secondary" color={state === states.unsent ? 'amber' : undefined}>
        {state.text}
      </Text>
    </Row>
  );
};

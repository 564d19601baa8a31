import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

interface DecisionButtonsProps {
  declineLabel?: string;
  isBusy: boolean;
  onApprove: () => void;
  onDecline: () => void;
}

/** The footer of anything that waits for the user's approval. */
export const DecisionButtons = ({
  declineLabel,
  isBusy,
  onApprove,
  onDecline,
}: DecisionButtonsProps) => {
  const { t } = useTranslation('approvals');

  return (
    <>
      <Button
        variant="secondary"
        label={declineLabel ?? t('reject')}
        isDisabled={isBusy}
        onPress={onDecline}
      />
      <Button fill icon={Check} label={t('approve')} isBusy={isBusy} onPress={onApprove} />
    </>
  );
};

import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { issueActivationSlips } from '@/services/api/generated/sdk.gen';
import type { ActivationSlipBatch, HomeroomSummary } from '@/services/api/generated/types.gen';
import { buildSlipDocument } from '@/services/pdf/activationSlips';
import { sharePdfDocument } from '@/services/pdf/document';
import { askConfirmation, showToast } from '@/store/feedback';
import { formatLevelAndRoom } from '@/utils/classNames';

/** Returns a function that opens the share sheet with the PDF of slips that are already issued. */
export const useSlipSharing = () => {
  const { t } = useTranslation(['schools', 'common']);
  const adapters = useAdapters();
  const schoolName = useMembership().organisation.name;
  const { formatDate } = useDateFormatter();

  return async function shareSlips(batch: ActivationSlipBatch, scopeName: string) {
    const expiryDate = formatDate(batch.expiresAt);
    const pdf = buildSlipDocument(batch, { scopeName, schoolName, expiryDate });
    await sharePdfDocument(adapters, pdf).catch(() => {
      const action = { label: t('common:retry'), onPress: () => shareSlips(batch, scopeName) };
      showToast({ kind: 'error', message: t('slips.failed'), action });
    });
  };
};

/** Issues and prints slips for `homeroom`, or for the whole school when it is absent. */
export const useSlipPrinting = (homeroom?: HomeroomSummary) => {
  const { t } = useTranslation('schools');
  const { orgId, organisation } = useMembership();
  const shareSlips = useSlipSharing();
  const printing = useApiMutation({
    mutationFn: async () => {
      const body = { homeroomId: homeroom?.id ?? null };
      const { data: batch } = await issueActivationSlips({ path: { orgId }, body });
      if (batch.slips.length === 0) return showToast({ message: t('slips.noneNeeded') });
      await shareSlips(batch, homeroom ? formatLevelAndRoom(homeroom) : organisation.name);
    },
  });

  const printSlips = async () => {
    const isConfirmed = await askConfirmation({
      title: t('slips.confirmTitle'),
      message: t('slips.confirmMessage'),
      confirmLabel: t('slips.confirm'),
    });
    if (isConfirmed) printing.mutate();
  };

  return { printSlips, isPrinting: printing.isPending };
};

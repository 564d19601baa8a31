import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAudienceText } from '@/hooks/content/useAudienceText';
import {
  deleteContentItem,
  publishContentItem,
  unpublishContentItem,
} from '@/services/api/generated/sdk.gen';
import type { ContentItemAction, WorkspaceItem } from '@/services/api/generated/types.gen';
import { askConfirmation, showToast } from '@/store/feedback';

const ACTIONS = {
  publish: { icon: Send, sendRequest: publishContentItem },
  unpublish: { icon: EyeOff, sendRequest: unpublishContentItem },
  delete: { icon: Trash, sendRequest: deleteContentItem },
};

interface WorkspaceItemSheetProps {
  item: WorkspaceItem;
  isOpen: boolean;
  onClose: () => void;
}

export const WorkspaceItemSheet = ({ item, ...sheetProps }: WorkspaceItemSheetProps) => {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const audienceText = useAudienceText();
  const mutation = useApiMutation({
    mutationFn: async ({ action, itemId }: { action: ContentItemAction; itemId: string }) => {
      await ACTIONS[action].sendRequest({ path: { orgId, itemId } });
    },
    onSuccess: (_result, { action }) =>
      showToast({ kind: 'success', message: t(`itemActions.${action}.done`) }),
  });

  const confirmAction = async (action: ContentItemAction) => {
    const isConfirmed = await askConfirmation({
      title: t(`itemActions.${action}.question`, { title: item.title }),
      message: action === 'publish' ? audienceText : t(`itemActions.${action}.message`),
      confirmLabel: t(`itemActions.${action}.label`),
      isDestructive: action !== 'publish',
    });
    if (isConfirmed) mutation.mutate({ action, itemId: item.id });
  };

  return (
    <ActionSheet
      title={item.title}
      {...sheetProps}
      actions={[
        {
          label: t('workspace.viewAsStudent'),
          icon: Eye,
          onPress: () => navigation.navigate('Lesson', { itemId: item.id }),
        },
        {
          label: t('unitOrder.title'),
          description: item.unit || item.subject,
          icon: ArrowUpDown,
          onPress: () => navigation.navigate('ContentUnitOrder', { itemId: item.id }),
        },
        ...item.allowedActions.map(action => ({
          label: t(`itemActions.${action}.label`),
          icon: ACTIONS[action].icon,
          isDestructive: action !== 'publish',
          onPress: () => confirmAction(action),
        })),
      ]}
    />
  );
};

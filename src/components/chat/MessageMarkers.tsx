import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMessagePreviewText } from '@/hooks/chat/useMessagePreviewText';
import type { ChatMessage } from '@/services/api/generated/types.gen';
import { createStylesHook, radii, spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

export const DaySeparator = ({ sentAt }: { sentAt: string }) => (
  <View style={useStyles().day}>
    <Text variant="badge" color="mutedText">
      {useDateFormatter().formatDay(sentAt)}
    </Text>
  </View>
);

export const GroupChangeEntry = ({ message }: { message: ChatMessage }) => {
  const getPreviewText = useMessagePreviewText();
  const { formatTime } = useDateFormatter();

  return (
    <Text variant="secondary" align="center" style={useStyles().groupChange}>
      {joinDetails(getPreviewText(message), formatTime(message.sentAt))}
    </Text>
  );
};

const useStyles = createStylesHook(palette => ({
  day: {
    alignSelf: 'center',
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  groupChange: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));

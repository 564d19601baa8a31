import { StyleSheet } from 'react-native';

import { Column, Text } from '@/components/ui';
import { useMessagePreviewText } from '@/hooks/chat/useMessagePreviewText';
import type { ChatMessagePreview } from '@/services/api/generated/types.gen';
import { getColor, spacing, usePalette } from '@/theme';

interface QuotationProps {
  preview: ChatMessagePreview;
  isOnGradient?: boolean;
}

/** The message that a reply answers. */
export const Quotation = ({ preview, isOnGradient }: QuotationProps) => {
  const getPreviewText = useMessagePreviewText();
  const color = isOnGradient ? 'onGradient' : 'primary';
  const borderColor = getColor(usePalette(), color);

  return (
    <Column gap="none" style={[styles.quotation, { borderColor }]}>
      <Text variant="badge" color={color} numberOfLines={1}>
        {preview.senderName}
      </Text>
      <Text variant="secondary" color={isOnGradient ? color : 'mutedText'} numberOfLines={1}>
        {getPreviewText(preview)}
      </Text>
    </Column>
  );
};

const styles = StyleSheet.create({ quotation: { borderLeftWidth: 3, paddingLeft: spacing.sm } });

import ArrowRight from 'lucide-react-native/icons/arrow-right';

import { Icon, Row, Text } from '@/components/ui';

export const ValueChange = ({ oldText, newText }: { oldText: string; newText: string }) => (
  <Row accessible aria-label={`${oldText} → ${newText}`} gap="xs">
    <Text color="mutedText">{oldText}</Text>
    <Icon source={ArrowRight} color="mutedText" size={14} />
    <Text variant="strong" color="primary">
      {newText}
    </Text>
  </Row>
);

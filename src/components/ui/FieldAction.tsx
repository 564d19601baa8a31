import { spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** A link for a field's `labelAction`. */
export const FieldAction = ({ label, onPress }: { label: string; onPress: () => void }) => (
  <Touchable hitSlop={spacing.gap} onPress={onPress}>
    <Text variant="label" color="primary">
      {label}
    </Text>
  </Touchable>
);

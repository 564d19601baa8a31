import type { Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  wrap?: boolean;
  ref?: Ref<View>;
}

export const Column = ({
  gap = 'gap',
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: StackProps) => (
  <View
    style={[
      { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify },
      fill && { flex: 1 },
      wrap && { flexWrap: 'wrap' },
      style,
    ]}
    {...props}
  />
);

export const Row = ({ align = 'center', style, ...props }: StackProps) => (
  <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />
);

import type { ReactNode } from 'react';

import { createStylesHook, radii, sizes, spacing } from '@/theme';

import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** The label is then only read by screen readers. */
  isLabelHidden?: boolean;
  /** A link at the end of the label's line. */
  labelAction?: ReactNode;
  hint?: string;
  error?: string;
}

/** The label, hint and error around any input. */
export const Field = (props: FieldProps & { children: ReactNode }) => {
  const { label, isLabelHidden, labelAction, hint, error, children } = props;

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Row justify="space-between">
          <Column fill>
            <Text variant="label">{label}</Text>
          </Column>
          {labelAction}
        </Row>
      )}
      {children}
      {!!error && (
        <Text role="alert" variant="secondary" color="red">
          {error}
        </Text>
      )}
      {!error && !!hint && <Text variant="secondary">{hint}</Text>}
    </Column>
  );
};

export const useInputStyles = createStylesHook(palette => ({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: palette.inputBorder,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: { borderColor: palette.tones.red.foreground },
}));

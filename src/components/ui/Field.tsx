import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';

import { createStylesHook, radii, sizes, spacing } from '@/theme';

import { useScrollToView } from './ScrollContent';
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

/** For an input that cannot take focus, such as a date or a select. */
export interface PickerFieldProps extends FieldProps {
  /** Takes react-hook-form's `field.ref`. Focusing the invalid field then scrolls to it. */
  focusRef?: Ref<{ focus: () => void }>;
}

/** The label, hint and error around any input. */
export const Field = (props: PickerFieldProps & { children: ReactNode }) => {
  const { label, isLabelHidden, labelAction, hint, error, focusRef, children } = props;
  const viewRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  useImperativeHandle(focusRef, () => ({ focus: () => void scrollToView(viewRef.current) }));

  return (
    <Column ref={viewRef} gap="xs">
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

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { recordUserInput } from '@/store/feedback';
import { fixedColors, sizes, spacing, usePalette, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Part of the row's touch target, such as a badge. */
  trailing?: ReactNode;
}

const RowContent = ({ title, titleColor, subtitle, leading, trailing }: RowContentProps) => (
  <>
    {leading}
    <Column fill gap="none">
      <Text variant="strong" color={titleColor} numberOfLines={2}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="secondary" numberOfLines={subtitle.includes('\n') ? 3 : 2}>
          {subtitle}
        </Text>
      )}
    </Column>
    {trailing}
  </>
);

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Controls of their own, beside the row's touch target. */
  actions?: ReactNode;
}

/** A pressable row without `trailing` or `actions` shows a chevron. Null hides it. */
export const ListRow = ({ onPress, actions, trailing, ...content }: ListRowProps) => {
  const hasChevron = onPress && !actions && trailing === undefined;
  const chevron = <Icon source={ChevronRight} color="mutedText" />;
  const rowContent = <RowContent {...content} trailing={hasChevron ? chevron : trailing} />;

  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable onPress={() => onPress()} style={[styles.row, styles.fill]}>
          {rowContent}
        </Touchable>
      ) : (
        <View style={[styles.row, styles.fill]}>{rowContent}</View>
      )}
      {actions}
    </Row>
  );
};

interface ChoiceRowProps extends Omit<RowContentProps, 'trailing'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

const CHOICE_ICONS = {
  checkbox: { checked: SquareCheck, unchecked: Square },
  radio: { checked: CircleCheck, unchecked: Circle },
};

export const ChoiceRow = ({ role, isChecked, isDisabled, onPress, ...content }: ChoiceRowProps) => (
  <Touchable
    role={role}
    aria-checked={isChecked}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={styles.row}
  >
    <RowContent {...content} />
    <Icon
      source={CHOICE_ICONS[role][isChecked ? 'checked' : 'unchecked']}
      color={isChecked ? 'primary' : 'mutedText'}
      size={24}
    />
  </Touchable>
);

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export const SwitchRow = ({ value, onChange, ...content }: SwitchRowProps) => {
  const palette = usePalette();

  return (
    <View style={styles.row}>
      <RowContent {...content} />
      <Switch
        accessible
        aria-label={content.title}
        aria-checked={value}
        value={value}
        onValueChange={isOn => {
          recordUserInput();
          onChange(isOn);
        }}
        thumbColor={fixedColors.onGradient}
        trackColor={{ false: palette.inputBorder, true: palette.primary }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    paddingVertical: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  fill: { flex: 1 },
});

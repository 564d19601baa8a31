import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, radii, shadows, spacing } from '@/theme';

import { Touchable } from './Touchable';

const CARD_PADDING = 14;

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export const Card = ({ children, onPress, style }: CardProps) => {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
};

export const Divider = () => <View style={useStyles().divider} />;

/** A card of `ListRow`s with dividers between them. */
export const RowGroup = ({ children, style }: Omit<CardProps, 'onPress'>) => (
  <View style={[useStyles().card, style]}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={isValidElement(child) ? child.key : index}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </View>
);

interface GroupedItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list that looks like a `RowGroup`. */
export const GroupedItem = ({ isFirst, isLast, children }: GroupedItemProps) => {
  const styles = useStyles();

  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
};

const useStyles = createStylesHook(palette => {
  const surface = {
    paddingHorizontal: CARD_PADDING,
    backgroundColor: palette.surface,
    borderColor: palette.border,
  };
  return {
    card: { ...surface, borderWidth: 1, borderRadius: radii.card, boxShadow: shadows.card },
    padded: { paddingVertical: CARD_PADDING, gap: spacing.gap },
    divider: { height: 1, backgroundColor: palette.border },
    item: { ...surface, borderLeftWidth: 1, borderRightWidth: 1 },
    firstItem: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastItem: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  };
});

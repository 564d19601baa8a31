import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RichTextView } from '@/components/richText/RichTextView';
import { Column, Icon, Text, Touchable } from '@/components/ui';
import type { RichText } from '@/services/api/generated/types.gen';
import { createStylesHook, radii, spacing, usePalette, type Tone } from '@/theme';
import { getPlainText } from '@/utils/richText';
import { joinDetails } from '@/utils/text';

export type ChoiceMark = 'selected' | 'correct' | 'wrong';

const MARK_TONES: Record<ChoiceMark, Tone> = { selected: 'cyan', correct: 'green', wrong: 'red' };
const COMPACT_FONT_SIZE = 16;

export const ChoiceLabel = ({ label, tone }: { label: string; tone?: Tone }) => {
  const styles = useStyles();
  const { tones } = usePalette();

  return (
    <View style={[styles.label, tone && { backgroundColor: tones[tone].foreground }]}>
      <Text variant="strong" color={tone ? 'onPrimary' : 'gray'}>
        {label}
      </Text>
    </View>
  );
};

export interface ChoiceOptionProps {
  label: string;
  content: RichText;
  mark?: ChoiceMark;
  /** Says what `mark` means, such as "Your answer". */
  caption?: string;
  isCompact?: boolean;
  localImageUris?: Record<string, string>;
  onPress?: () => void;
  children?: ReactNode;
}

export const ChoiceOption = (props: ChoiceOptionProps) => {
  const { label, content, mark, caption, isCompact, localImageUris, onPress, children } = props;
  const styles = useStyles();
  const { tones } = usePalette();
  const tone = mark && MARK_TONES[mark];
  const style = [
    styles.option,
    isCompact && styles.compact,
    tone && { borderColor: tones[tone].foreground, backgroundColor: tones[tone].tint },
  ];
  const body = (
    <>
      <ChoiceLabel label={label} tone={tone} />
      <Column fill gap="none">
        <RichTextView
          content={content}
          fontSize={isCompact ? COMPACT_FONT_SIZE : undefined}
          localImageUris={localImageUris}
          isInteractive={!onPress}
        />
        {!!caption && (
          <Text variant="badge" color={tone ?? 'mutedText'}>
            {caption}
          </Text>
        )}
        {children}
      </Column>
      {tone && <Icon source={mark === 'wrong' ? X : Check} color={tone} />}
    </>
  );

  if (!onPress) return <View style={style}>{body}</View>;
  return (
    <Touchable
      role="radio"
      aria-checked={!!mark}
      aria-label={joinDetails(`${label}. ${getPlainText(content)}`, caption)}
      onPress={onPress}
      style={style}
    >
      {body}
    </Touchable>
  );
};

const useStyles = createStylesHook(palette => ({
  option: {
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    borderWidth: 2,
    borderRadius: radii.button,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  compact: { minHeight: 46, paddingHorizontal: 10, paddingVertical: 6, borderWidth: 1 },
  label: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.tones.gray.tint,
  },
}));

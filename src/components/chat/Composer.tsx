import Send from 'lucide-react-native/icons/send';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { z } from 'zod';

import { BottomBar, Column, Gradient, Icon, Row, Text, Touchable } from '@/components/ui';
import { useDraft } from '@/hooks/forms/useDraft';
import { recordUserInput } from '@/store/feedback';
import {
  createStylesHook,
  fonts,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  usePalette,
} from '@/theme';
import { playLightHaptic } from '@/utils/haptics';

const INPUT_LINE_HEIGHT = 24;

/** Wraps a `Screen` that ends in a `Composer`. It shrinks by the keyboard, so nothing is covered. */
export const ComposerLayout = ({ children }: { children: ReactNode }) => (
  <KeyboardAvoidingView
    behavior="padding"
    // The composer's home bar padding goes under the keyboard.
    keyboardVerticalOffset={-useSafeAreaInsets().bottom}
    style={useStyles().layout}
  >
    {children}
  </KeyboardAvoidingView>
);

export const ComposerBar = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gap;

  return (
    <BottomBar style={[styles.bar, { paddingBottom }]}>
      <Column gap="sm" style={styles.barContent}>
        {children}
      </Column>
    </BottomBar>
  );
};

export interface ComposerHandle {
  /** Takes a failed text out of the field again, once a retry has sent it. */
  removeSentText: (sentText: string) => void;
}

interface ComposerProps {
  ref?: Ref<ComposerHandle>;
  label: string;
  draftName: string;
  /** Text that it rejects stays in the field, with the reason, and cannot be sent. */
  textSchema: z.ZodType;
  /** Resolves to false when the text was not taken, which puts it back in the field. */
  onSend: (text: string) => Promise<boolean>;
  onType?: () => void;
  header?: ReactNode;
  leading?: ReactNode;
  inputRef?: Ref<TextInput>;
}

/** Holds the typed text itself, so that a keystroke re-renders nothing else. */
export const Composer = (props: ComposerProps) => {
  const { ref, label, draftName, textSchema, onSend, onType, header, leading, inputRef } = props;
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const palette = usePalette();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { storedDraft, saveDraft } = useDraft<string>(draftName);
  const [typedText, setTypedText] = useState<string>();
  const text = typedText ?? storedDraft ?? '';
  const trimmedText = text.trim();
  const error = trimmedText ? textSchema.safeParse(trimmedText).error?.issues[0]?.message : null;

  // A field that grew collapses to one line once its text is sent.
  const emptyHeight = sizes.touchTarget + INPUT_LINE_HEIGHT * (fontScale - 1);

  const changeText = (nextText: string) => {
    setTypedText(nextText);
    void saveDraft(nextText.trim() ? nextText : null);
  };

  useImperativeHandle(ref, () => ({
    removeSentText: sentText => {
      if (trimmedText.startsWith(sentText)) changeText(trimmedText.slice(sentText.length).trim());
    },
  }));

  const sendText = async () => {
    playLightHaptic();
    changeText('');
    if (await onSend(trimmedText)) return;
    setTypedText(laterText => [trimmedText, laterText].filter(Boolean).join('\n'));
    void saveDraft(trimmedText);
  };

  return (
    <ComposerBar>
      {header}
      {!!error && (
        <Text role="alert" variant="secondary" color="red">
          {error}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        {leading}
        <TextInput
          ref={inputRef}
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.mutedText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={nextText => {
            recordUserInput();
            changeText(nextText);
            onType?.();
          }}
          style={[styles.input, !text && { height: emptyHeight }, !!error && styles.invalidInput]}
        />
        <Touchable aria-label={t('send')} disabled={!trimmedText || !!error} onPress={sendText}>
          <Gradient style={styles.sendButton}>
            <Icon source={Send} color="onGradient" />
          </Gradient>
        </Touchable>
      </Row>
    </ComposerBar>
  );
};

const useStyles = createStylesHook(palette => ({
  layout: { flex: 1, backgroundColor: palette.surface },
  bar: {
    padding: spacing.gap,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  barContent: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 112,
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: palette.background,
    color: palette.text,
    fontFamily: fonts.regular,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  invalidInput: { borderColor: palette.tones.red.foreground },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

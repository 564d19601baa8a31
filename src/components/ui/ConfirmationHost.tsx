import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { useAndroidBack } from '@/hooks/app/useAndroidBack';
import { answerConfirmation, useFeedbackStore } from '@/store/feedback';
import { createStylesHook, fixedColors, radii, spacing } from '@/theme';

import { Button } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

/** Shows the dialog of `askConfirmation`. */
export const ConfirmationHost = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmation = useFeedbackStore(state => state.confirmation);

  useAndroidBack(!!confirmation, () => answerConfirmation(false));
  useEffect(() => {
    if (confirmation) Keyboard.dismiss();
  }, [confirmation]);

  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = t('cancel'), isDestructive } = confirmation;

  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Column role="alertdialog" aria-label={title} gap="sm" style={styles.dialog}>
        <Text role="heading" variant="header">
          {title}
        </Text>
        {!!message && (
          <ScrollView alwaysBounceVertical={false} style={styles.message}>
            <Text color="mutedText">{message}</Text>
          </ScrollView>
        )}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'gradient'}
          onPress={() => answerConfirmation(true)}
          style={styles.firstButton}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => answerConfirmation(false)} />
      </Column>
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: fixedColors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    padding: 20,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
  },
  message: { flexGrow: 0 },
  firstButton: { marginTop: spacing.gap },
}));

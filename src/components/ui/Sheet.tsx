import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/app/useAndroidBack';
import { confirmDiscard } from '@/hooks/forms/useDiscardGuard';
import { addToToastLayout } from '@/store/toastLayout';
import { createStylesHook, fixedColors, PaletteContext, radii, spacing, usePalette } from '@/theme';

import { IconButton } from './Button';
import { IconTile, type IconSource } from './Icon';
import { ListRow } from './ListRow';
import { Column, Row } from './Stack';
import { Text } from './Text';

const MAX_HEIGHT_FRACTION = 0.88;

export const IsInSheetContext = createContext(false);

const Backdrop = (props: ComponentProps<typeof BottomSheetBackdrop>) => (
  <BottomSheetBackdrop
    {...props}
    opacity={1}
    style={[props.style, { backgroundColor: fixedColors.scrim }]}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
  />
);

const InertBackdrop = (props: BottomSheetBackdropProps) => (
  <Backdrop {...props} pressBehavior="none" />
);

interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Gestures then leave the sheet open, and Close and Back ask first. */
  hasUnsavedChanges?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It renders at the app's root, outside screen contexts. */
export const Sheet = ({ title, isOpen, hasUnsavedChanges, onClose, children }: SheetProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  // `dismiss()` before the opening animation does not close the modal, and blocks its updates.
  const hasStartedOpening = useRef(false);
  // A call or a notification can open another screen, which the sheet would cover.
  const isShown = useIsFocused() && isOpen;

  useEffect(() => {
    if (isShown) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresented.current && hasStartedOpening.current) {
      modalRef.current?.dismiss();
    }
    isPresented.current = isShown;
  }, [isShown]);

  useEffect(() => {
    if (isShown) return addToToastLayout('openSheetCount', 1);
  }, [isShown]);

  const requestClose = async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  };
  useAndroidBack(isShown, requestClose);

  const paddingStyle = {
    paddingLeft: insets.left + spacing.gutter,
    paddingRight: insets.right + spacing.gutter,
    paddingBottom: insets.bottom + spacing.gutter,
  };

  const handleAnimate = () => {
    hasStartedOpening.current = true;
  };

  const handleChange = (snapIndex: number) => {
    if (snapIndex < 0) return;
    // With reduced motion, `onAnimate` does not fire.
    hasStartedOpening.current = true;
    // Hidden between `present()` and the opening animation.
    if (!isPresented.current) modalRef.current?.dismiss();
  };

  const handleDismiss = () => {
    hasStartedOpening.current = false;
    // Dismissed by a gesture. After a close through `isOpen`, the owner may have another sheet open.
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      onAnimate={handleAnimate}
      onChange={handleChange}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      topInset={insets.top}
      maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!hasUnsavedChanges}
      backdropComponent={hasUnsavedChanges ? InertBackdrop : Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <PaletteContext value={palette}>
          <IsInSheetContext value>
            <Column role="dialog" aria-modal aria-label={title} style={paddingStyle}>
              <Row justify="space-between" style={styles.header}>
                <Text role="heading" variant="header">
                  {title}
                </Text>
                <IconButton icon={X} label={t('close')} color="mutedText" onPress={requestClose} />
              </Row>
              {children}
            </Column>
          </IsInSheetContext>
        </PaletteContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconSource;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** `false` entries are skipped, so that an action can be conditional. */
  actions: (SheetAction | false)[];
}

export const ActionSheet = ({ actions, ...sheetProps }: ActionSheetProps) => (
  <Sheet {...sheetProps}>
    <Column gap="none">
      {actions
        .filter(action => action !== false)
        .map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            titleColor={isDestructive ? 'red' : 'text'}
            leading={<IconTile icon={icon} tone={isDestructive ? 'red' : 'cyan'} size={36} />}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
    </Column>
  </Sheet>
);

const useStyles = createStylesHook(palette => ({
  background: { backgroundColor: palette.surface, borderRadius: radii.sheet },
  handle: { width: 40, backgroundColor: palette.border },
  header: { marginRight: -spacing.gap, marginBottom: -spacing.sm },
}));

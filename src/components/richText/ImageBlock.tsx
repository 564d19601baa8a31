import { Image, type ImageProps } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomableView } from '@/components/files/ZoomableView';
import { IconButton, RemoteImage, Text, Touchable } from '@/components/ui';
import type { RichTextImage } from '@/services/api/generated/types.gen';
import { fixedColors, radii, spacing } from '@/theme';

import { useRichTextAppearance } from './RichTextContext';

const MAX_HEIGHT = 420;

const BlockImage = ({ block, style }: { block: RichTextImage; style: ImageProps['style'] }) => {
  const localUri = useRichTextAppearance().localImageUris?.[block.fileId];
  const props = { alt: block.alt, contentFit: 'contain', style } as const;

  return localUri ? (
    <Image source={{ uri: localUri }} {...props} />
  ) : (
    <RemoteImage url={block.url} {...props} />
  );
};

const ZoomModal = ({ block, onClose }: { block: RichTextImage; onClose: () => void }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.modal}>
        <ZoomableView>
          <View style={styles.zoomFrame}>
            <BlockImage
              block={block}
              style={[styles.zoomedImage, { aspectRatio: block.width / block.height }]}
            />
          </View>
        </ZoomableView>
        <View style={[styles.close, { top: insets.top + spacing.sm }]}>
          <IconButton icon={X} label={t('close')} variant="onGradient" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
};

export const ImageBlock = ({ block }: { block: RichTextImage }) => {
  const { t } = useTranslation('richText');
  const { isInteractive } = useRichTextAppearance();
  const [isZoomed, setIsZoomed] = useState(false);
  const aspectRatio = block.width / block.height;
  const frameStyle = [styles.frame, { maxWidth: Math.min(block.width, MAX_HEIGHT * aspectRatio) }];
  const image = <BlockImage block={block} style={[styles.image, { aspectRatio }]} />;

  if (!isInteractive) return <View style={frameStyle}>{image}</View>;
  return (
    <View style={styles.figure}>
      <Touchable
        aria-label={t('zoomImage', { alt: block.alt })}
        onPress={() => setIsZoomed(true)}
        style={frameStyle}
      >
        {image}
      </Touchable>
      {!!block.alt && (
        <Text variant="secondary" align="center">
          {block.alt}
        </Text>
      )}
      {isZoomed && <ZoomModal block={block} onClose={() => setIsZoomed(false)} />}
    </View>
  );
};

// Diagrams are often dark lines on transparency, so every image gets a white ground.
const styles = StyleSheet.create({
  figure: { gap: spacing.xs },
  frame: { width: '100%', alignSelf: 'center' },
  image: { width: '100%', borderRadius: radii.input, backgroundColor: fixedColors.onGradient },
  modal: { flex: 1, backgroundColor: fixedColors.mediaBackground },
  zoomFrame: { flex: 1, justifyContent: 'center' },
  zoomedImage: { width: '100%', maxHeight: '100%', backgroundColor: fixedColors.onGradient },
  close: {
    position: 'absolute',
    right: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
  },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RemoteImage, Row, Touchable } from '@/components/ui';
import type { FileRef } from '@/services/api/generated/types.gen';
import { createStylesHook, radii } from '@/theme';

/** Two images a row. The first of an odd number takes a row of its own. */
export const ImageGrid = ({ images }: { images: FileRef[] }) => {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Row wrap gap="xs" style={styles.grid}>
      {images.map((image, index) => {
        const isWide = index === 0 && images.length % 2 === 1;
        return (
          <Touchable
            key={image.id}
            aria-label={t('openImage', { number: index + 1 })}
            onPress={() => navigation.navigate('FileViewer', { files: images, index })}
            style={isWide ? styles.wideCell : styles.halfCell}
          >
            <RemoteImage
              url={isWide ? image.url : (image.thumbnailUrl ?? image.url)}
              style={[styles.image, { aspectRatio: isWide ? 1.6 : 1.1 }]}
            />
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = createStylesHook(palette => ({
  grid: { borderRadius: radii.input, overflow: 'hidden' },
  wideCell: { width: '100%' },
  halfCell: { flexBasis: '40%', flexGrow: 1 },
  image: { width: '100%', backgroundColor: palette.tones.gray.tint },
}));

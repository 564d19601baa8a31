import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient, GridTile, Icon, IconTile, RemoteImage, Text, Touchable } from '@/components/ui';
import type { PortalEntry } from '@/services/api/generated/types.gen';
import { fixedColors, radii, spacing, usePalette } from '@/theme';

import { TILE_ICONS } from './tileIcons';

export const TILE_ICON_SIZE = 52;

type IconFields = Pick<PortalEntry, 'icon' | 'tone' | 'thumbnailUrl'>;

export const PortalItemIcon = ({ item, size = 44 }: { item: IconFields; size?: number }) => {
  const backgroundColor = usePalette().tones[item.tone].tint;

  return item.thumbnailUrl ? (
    <RemoteImage
      url={item.thumbnailUrl}
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    />
  ) : (
    <IconTile icon={TILE_ICONS[item.icon]} tone={item.tone} size={size} />
  );
};

/** Returns a function that gives an item's secondary line. */
export const useItemDescription = () => {
  const { t } = useTranslation('portal');

  return function describeItem(item: Pick<PortalEntry, 'kind' | 'mediaType' | 'host'>) {
    if (item.mediaType) return t(`mediaTypes.${item.mediaType}`);
    return (item.kind === 'link' && item.host) || t(`kinds.${item.kind}`);
  };
};

const NewMark = ({ position }: { position: 'tileCorner' | 'coverCorner' }) => {
  const { t } = useTranslation('portal');

  return (
    <View style={[styles.newMark, styles[position]]}>
      <Text variant="badge" color="onGradient" numberOfLines={1} style={styles.newText}>
        {t('new')}
      </Text>
    </View>
  );
};

export interface PortalItemHandlers {
  onPress: (item: PortalEntry) => void;
  onLongPress?: (item: PortalEntry) => void;
}

type TileProps = PortalItemHandlers & { item: PortalEntry };

export const PortalTile = ({ item, onPress, onLongPress }: TileProps) => (
  <GridTile
    label={item.title}
    onPress={() => onPress(item)}
    onLongPress={() => onLongPress?.(item)}
  >
    <PortalItemIcon item={item} size={TILE_ICON_SIZE} />
    {item.isNew && <NewMark position="tileCorner" />}
  </GridTile>
);

export const MediaCover = ({ item }: { item: IconFields & Pick<PortalEntry, 'mediaType'> }) => {
  const { t } = useTranslation('portal');

  return (
    <Gradient tone={item.tone} style={styles.cover}>
      {item.thumbnailUrl ? (
        <RemoteImage url={item.thumbnailUrl} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon source={TILE_ICONS[item.icon]} color="onGradient" size={40} />
      )}
      {!!item.mediaType && (
        <View style={styles.mediaType}>
          <Text variant="badge" color="onGradient">
            {t(`mediaTypes.${item.mediaType}`)}
          </Text>
        </View>
      )}
    </Gradient>
  );
};

export const MediaCard = ({ item, onPress, onLongPress }: TileProps) => (
  <Touchable
    aria-label={item.title}
    onPress={() => onPress(item)}
    onLongPress={() => onLongPress?.(item)}
    style={styles.mediaCard}
  >
    <MediaCover item={item} />
    {item.isNew && <NewMark position="coverCorner" />}
    <Text variant="label" numberOfLines={2}>
      {item.title}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  newMark: {
    position: 'absolute',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.dangerFill,
  },
  newText: { fontSize: 11, lineHeight: 17 },
  tileCorner: { top: -6, left: '50%', marginLeft: 6 },
  coverCorner: { top: spacing.sm, left: spacing.sm },
  mediaCard: { flex: 1, gap: 6 },
  cover: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radii.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mediaType: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
  },
});

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import type { PortalItemForm } from '@/hooks/portal/usePortalItemForm';
import type { PortalItemKind, PortalMediaType } from '@/services/api/generated/types.gen';
import { createStylesHook, spacing } from '@/theme';

import { useAudienceFormatter } from './AudienceField';
import { MediaCover, PortalItemIcon, TILE_ICON_SIZE } from './PortalTiles';

interface TilePreviewProps {
  form: PortalItemForm;
  kind: PortalItemKind;
  mediaType: PortalMediaType | null;
  thumbnailUrl: string | null;
}

/** Stays under the form's header, so that each change shows as it is made. */
export const TilePreview = ({ form, kind, mediaType, thumbnailUrl }: TilePreviewProps) => {
  const { t } = useTranslation('portal');
  const styles = useStyles();
  const [title, icon, tone, audience] = useWatch({
    control: form.control,
    name: ['title', 'icon', 'tone', 'audience'],
  });
  const audienceText = useAudienceFormatter()(audience) || t('audience.everyone');
  const item = { icon, tone, thumbnailUrl, mediaType };

  return (
    <Row style={styles.preview}>
      {kind === 'media' ? (
        <View style={styles.cover}>
          <MediaCover item={item} />
        </View>
      ) : (
        <PortalItemIcon item={item} size={TILE_ICON_SIZE} />
      )}
      <Column fill gap="none">
        <Text variant="strong" color={title ? 'text' : 'mutedText'} numberOfLines={1}>
          {title || t('form.preview')}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {t('audience.shownTo', { audience: audienceText })}
        </Text>
      </Column>
    </Row>
  );
};

const useStyles = createStylesHook(palette => ({
  preview: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  cover: { width: 124 },
}));

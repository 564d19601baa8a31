import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText } from 'react-native';

import { Column, IconTile, Row, Text, Touchable, type TextProps } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { HighlightedPart, LibraryListItem } from '@/services/api/generated/types.gen';
import { fonts, spacing, usePalette } from '@/theme';
import { formatFileSize } from '@/utils/files';
import { joinDetails } from '@/utils/text';

export const DOCUMENT_KIND_STYLES = {
  pdf: { icon: FileText, tone: 'red' },
  article: { icon: BookOpenText, tone: 'blue' },
} as const;

const HighlightedText = ({ parts, ...props }: TextProps & { parts: HighlightedPart[] }) => {
  const { foreground, tint } = usePalette().tones.amber;
  const matchStyle = { color: foreground, backgroundColor: tint, fontFamily: fonts.bold };

  return (
    <Text numberOfLines={2} {...props}>
      {parts.map(({ text, isMatch }, index) => (
        <NativeText key={index} style={isMatch && matchStyle}>
          {text}
        </NativeText>
      ))}
    </Text>
  );
};

interface DocumentRowProps {
  document: Pick<LibraryListItem, 'id' | 'kind' | 'title' | 'category' | 'updatedAt'> &
    Partial<LibraryListItem>;
  isCategoryShown: boolean;
  onPress: () => void;
  action?: ReactNode;
}

export const DocumentRow = ({ document, isCategoryShown, onPress, action }: DocumentRowProps) => {
  const { t } = useTranslation('library');
  const { formatDay } = useDateFormatter();
  const {
    kind,
    title,
    titleParts = [{ text: title, isMatch: false }],
    excerptParts = [],
    sizeBytes,
  } = document;

  return (
    <Row gap="xs">
      <Touchable onPress={onPress} style={styles.row}>
        <IconTile {...DOCUMENT_KIND_STYLES[kind]} />
        <Column fill gap="none">
          <HighlightedText variant="strong" parts={titleParts} />
          {excerptParts.length > 0 && (
            <HighlightedText variant="secondary" color="text" parts={excerptParts} />
          )}
          <Text variant="secondary" numberOfLines={2}>
            {joinDetails(
              isCategoryShown ? document.category : t(`kinds.${kind}`),
              !!sizeBytes && formatFileSize(sizeBytes),
              formatDay(document.updatedAt)
            )}
          </Text>
        </Column>
      </Touchable>
      {action}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
});

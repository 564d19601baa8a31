import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FileList } from '@/components/files/FileList';
import { FilePreview } from '@/components/files/FilePreview';
import { Card, IconButton, Row, Text } from '@/components/ui';
import { useDownloadedFile } from '@/hooks/files/useDownloadedFile';
import type { FileRef } from '@/services/api/generated/types.gen';
import { createStylesHook, fixedColors, radii, spacing } from '@/theme';
import { MEGABYTE } from '@/utils/files';

const FRAME_HEIGHT_FRACTION = 0.53;
const MAX_FRAME_HEIGHT = 368;
const MAX_PREFETCH_BYTES = 10 * MEGABYTE;

const isPage = ({ mime }: FileRef) => mime.startsWith('image/') || mime === 'application/pdf';

const FileDownload = ({ file }: { file: FileRef }) => {
  useDownloadedFile(file);
  return null;
};

/** Downloads photos and PDFs before they are shown. Draws nothing. */
export const PagePrefetch = ({ files }: { files: FileRef[] }) =>
  files
    .filter(file => isPage(file) && file.sizeBytes <= MAX_PREFETCH_BYTES)
    .map(file => <FileDownload key={file.id} file={file} />);

const PageFrame = ({ pages }: { pages: FileRef[] }) => {
  const { t } = useTranslation('assignments');
  const styles = useStyles();
  const navigation = useNavigation();
  const height = Math.min(MAX_FRAME_HEIGHT, useWindowDimensions().height * FRAME_HEIGHT_FRACTION);
  const [index, setIndex] = useState(0);
  const page = pages[index];
  if (!page) return null;

  return (
    <View style={[styles.frame, { height }]}>
      <FilePreview key={page.id} file={page} />
      <Row gap="none" style={styles.controls}>
        {pages.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={t('grading.previousPage')}
              color="onGradient"
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Text variant="label" color="onGradient">{`${index + 1}/${pages.length}`}</Text>
            <IconButton
              icon={ChevronRight}
              label={t('grading.nextPage')}
              color="onGradient"
              isDisabled={index === pages.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </>
        )}
        <IconButton
          icon={Maximize2}
          label={t('grading.fullScreen')}
          color="onGradient"
          onPress={() => navigation.navigate('FileViewer', { files: pages, index })}
        />
      </Row>
    </View>
  );
};

/** Photos and PDFs inline, with zoom, then the text and any other files. Key it by version. */
export const SubmissionPages = ({ text, files }: { text: string; files: FileRef[] }) => {
  const otherFiles = files.filter(file => !isPage(file));

  return (
    <>
      <PageFrame pages={files.filter(isPage)} />
      {(!!text || otherFiles.length > 0) && (
        <Card>
          {!!text && (
            <Text selectable variant="reading">
              {text}
            </Text>
          )}
          <FileList files={otherFiles} />
        </Card>
      )}
    </>
  );
};

const useStyles = createStylesHook(palette => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
  },
}));

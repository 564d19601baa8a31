import { Image } from 'expo-image';
import File from 'lucide-react-native/icons/file';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, EmptyState, ProgressBar, QueryFallback, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useAdapters } from '@/hooks/app/useServices';
import { useDownloadedFile } from '@/hooks/files/useDownloadedFile';
import type { FileRef } from '@/services/api/generated/types.gen';
import { openWebLink } from '@/services/externalLinks';
import { spacing } from '@/theme';

import { describeFile } from './FileList';
import { ZoomableView } from './ZoomableView';

const DownloadProgress = ({ progress }: { progress: number }) => {
  const { t } = useTranslation('files');
  const label = t('downloading', { percent: Math.round(progress * 100) });

  return (
    <Column align="center" style={styles.progress}>
      <Text variant="secondary">{label}</Text>
      <ProgressBar label={label} segments={[{ fraction: progress, tone: 'cyan' }]} />
    </Column>
  );
};

/** Downloads `file` once and shows it: an image with zoom, a PDF, video or audio. Key it by file id. */
export const FilePreview = ({ file }: { file: FileRef }) => {
  const { t } = useTranslation('files');
  const { PdfView, VideoPlayer, fileStore } = useAdapters();
  const { query, progress } = useDownloadedFile(file);
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  if (!query.data) {
    // The query also runs offline, to find a saved copy, so it fails where others pause.
    const isPaused = query.isError && !isOnline;
    return (
      <Column fill justify="center">
        <QueryFallback
          query={{ ...query, isPaused }}
          skeleton={<DownloadProgress progress={progress} />}
        />
      </Column>
    );
  }

  const { uri, localFile } = query.data;
  const onError = () => setHasFailed(true);
  if (!hasFailed && file.mime.startsWith('image/')) {
    return (
      <ZoomableView>
        <Image
          source={{ uri }}
          alt={file.name}
          contentFit="contain"
          onError={onError}
          style={styles.fill}
        />
      </ZoomableView>
    );
  }
  if (!hasFailed && file.mime === 'application/pdf') {
    return <PdfView uri={uri} onError={onError} onLinkPress={openWebLink} />;
  }
  if (!hasFailed && /^(video|audio)\//.test(file.mime)) {
    return <VideoPlayer uri={uri} onError={onError} />;
  }
  return (
    <EmptyState
      icon={hasFailed ? FileX : File}
      title={hasFailed ? t('previewFailed') : file.name}
      message={describeFile(file)}
      action={{ label: t('openWith'), icon: Share, onPress: () => fileStore.shareFile(localFile) }}
    />
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 }, progress: { padding: spacing.xl } });

import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FilePreview } from '@/components/files/FilePreview';
import { ZoomableView } from '@/components/files/ZoomableView';
import { Column, QueryFallback, Screen, Text } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import { usePlaybackPosition } from '@/hooks/portal/usePlaybackPosition';
import { useRemotePdfQuery } from '@/hooks/portal/useRemotePdfQuery';
import type { PortalEntry } from '@/services/api/generated/types.gen';
import { getAuthHeaders } from '@/services/api/httpClient';
import { openWebLink } from '@/services/externalLinks';
import { darkPalette, PaletteContext, spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

import { OpenFailure } from './OpenFailure';
import { PortalItemButtons } from './PortalItemButtons';
import { MediaCover, useItemDescription } from './PortalTiles';

interface MediaProps {
  item: PortalEntry;
  onError: () => void;
}

const ResumingPlayer = ({ item, onError }: MediaProps) => {
  const { apiUrl, VideoPlayer } = useAdapters();
  const { mediaFile, url } = item;
  const { startSeconds, savePosition, clearPosition } = usePlaybackPosition(
    mediaFile?.id ?? url ?? item.id
  );
  if (startSeconds === undefined) return null;

  // Only our own server is sent the session token.
  const source = mediaFile
    ? { uri: apiUrl + mediaFile.url, headers: getAuthHeaders() }
    : { uri: url ?? '' };
  const player = (
    <VideoPlayer
      {...source}
      startSeconds={startSeconds}
      onProgress={savePosition}
      onEnd={clearPosition}
      onError={onError}
    />
  );
  if (item.mediaType === 'video') return player;

  return (
    <Column fill justify="center" style={styles.audio}>
      <MediaCover item={item} />
      <Text variant="header" align="center">
        {item.title}
      </Text>
      <View style={styles.audioControls}>{player}</View>
    </Column>
  );
};

const RemotePdf = ({
  url,
  onError,
  renderFailure,
}: {
  url: string;
  onError: () => void;
  renderFailure: () => ReactElement;
}) => {
  const { PdfView } = useAdapters();
  const query = useRemotePdfQuery(url);

  if (query.data) return <PdfView uri={query.data} onError={onError} onLinkPress={openWebLink} />;
  if (query.error) return renderFailure();
  return (
    <Column fill justify="center">
      <QueryFallback query={query} skeleton={<ActivityIndicator color={darkPalette.primary} />} />
    </Column>
  );
};

export const MediaViewer = ({ item }: { item: PortalEntry }) => {
  const { t } = useTranslation();
  const describeItem = useItemDescription();
  const [{ attemptCount, hasFailed }, setAttempt] = useState({ attemptCount: 0, hasFailed: false });
  const { mediaType, mediaFile, url } = item;
  const onError = () => setAttempt({ attemptCount, hasFailed: true });

  const renderFailure = () => (
    <OpenFailure
      itemId={item.id}
      url={url}
      onRetry={() => setAttempt({ attemptCount: attemptCount + 1, hasFailed: false })}
    />
  );

  const renderMedia = () => {
    if (hasFailed || !(mediaFile || url)) return renderFailure();
    if (mediaType === 'video' || mediaType === 'audio')
      return <ResumingPlayer item={item} onError={onError} />;
    if (mediaFile) return <FilePreview file={mediaFile} />;
    if (mediaType === 'pdf' && url)
      return <RemotePdf url={url} onError={onError} renderFailure={renderFailure} />;
    return (
      <ZoomableView>
        <Image
          source={url}
          alt={item.title}
          contentFit="contain"
          onError={onError}
          style={styles.fill}
        />
      </ZoomableView>
    );
  };

  return (
    <PaletteContext value={darkPalette}>
      <Screen
        variant="modal"
        title={item.title}
        subtitle={joinDetails(describeItem(item), item.host)}
        actions={<PortalItemButtons item={item} />}
        offlineMessage={t('offline.title')}
      >
        <View key={attemptCount} style={styles.fill}>
          {renderMedia()}
        </View>
      </Screen>
    </PaletteContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  audio: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: spacing.lg },
  audioControls: { height: 160 },
});

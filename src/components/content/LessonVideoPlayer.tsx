import { useFocusEffect } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { Gradient, Icon, RemoteImage, Text, Touchable } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import type { ProgressReporter } from '@/hooks/content/useProgressReporter';
import type { LessonDetail, LessonVideo } from '@/services/api/generated/types.gen';
import { getAuthHeaders } from '@/services/api/httpClient';
import { fixedColors, radii, sizes, spacing } from '@/theme';
import { formatDuration } from '@/utils/durations';

// A video that was left this close to its end starts again from the beginning.
const REPLAY_FRACTION = 0.98;

interface LessonVideoPlayerProps {
  lesson: LessonDetail;
  video: LessonVideo;
  localUri?: string;
  playbackRate: number;
  reporter: ProgressReporter;
}

interface Playback {
  uri: string;
  headers?: Record<string, string>;
  startSeconds: number;
}

/** Shows the cover until it is pressed, so that opening a lesson uses no mobile data on video. */
export const LessonVideoPlayer = (props: LessonVideoPlayerProps) => {
  const { lesson, video, localUri, playbackRate, reporter } = props;
  const { t } = useTranslation('content');
  const { VideoPlayer, apiUrl } = useAdapters();
  // Fixed at the press, so that a refetch or a finished download does not restart the video.
  const [playback, setPlayback] = useState<Playback | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  useFocusEffect(useCallback(() => () => setPlayback(null), []));

  const fraction = lesson.progressFraction < REPLAY_FRACTION ? lesson.progressFraction : 0;
  const startSeconds = fraction * (lesson.videoSeconds ?? 0);
  const startPlayback = () => {
    const source = localUri
      ? { uri: localUri }
      : { uri: apiUrl + video.url, headers: getAuthHeaders() };
    setHasFailed(false);
    setPlayback({ ...source, startSeconds });
  };

  if (playback) {
    return (
      <View style={styles.frame}>
        <VideoPlayer
          {...playback}
          playbackRate={playbackRate}
          onProgress={(positionSeconds, durationSeconds) => {
            if (durationSeconds > 0 && positionSeconds > 0) {
              reporter.reportPosition(Math.min(1, positionSeconds / durationSeconds));
            }
          }}
          onEnd={reporter.reportFinish}
          onError={() => {
            setPlayback(null);
            setHasFailed(true);
          }}
        />
      </View>
    );
  }

  const playLabel =
    startSeconds >= 1 ? t('video.resume', { time: formatDuration(startSeconds) }) : t('video.play');
  const label = hasFailed ? t('video.failed') : playLabel;
  const coverUrl = lesson.content?.coverUrl;
  return (
    <Touchable aria-label={label} onPress={startPlayback} style={styles.frame}>
      <Gradient
        tone={LEARNING_AREA_STYLES[lesson.learningArea].tone}
        hasRings
        style={styles.poster}
      >
        {!!coverUrl && <RemoteImage url={coverUrl} style={StyleSheet.absoluteFill} />}
        {!!coverUrl && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
        <Gradient style={styles.playButton}>
          <Icon source={hasFailed ? RefreshCw : Play} color="onGradient" size={30} />
        </Gradient>
        <View style={styles.caption}>
          <Text variant="label" color="onGradient" align="center">
            {label}
          </Text>
        </View>
        <View style={[styles.progress, { width: `${fraction * 100}%` }]} />
      </Gradient>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    aspectRatio: 16 / 9,
    backgroundColor: fixedColors.mediaBackground,
  },
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  scrim: { backgroundColor: fixedColors.scrim, opacity: 0.6 },
  playButton: {
    padding: spacing.gutter,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: fixedColors.onGradient,
  },
  caption: {
    maxWidth: '86%',
    paddingHorizontal: spacing.gap,
    paddingVertical: 2,
    borderRadius: radii.card,
    backgroundColor: fixedColors.scrim,
  },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 4,
    backgroundColor: fixedColors.warningFill,
  },
});

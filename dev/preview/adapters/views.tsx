import type { DateTimePickerProps, PdfViewProps, VideoPlayerProps } from '@/adapters/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

const FILL = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export const BrowserDateTimePicker = ({ mode, value, label, onChange }: DateTimePickerProps) => (
  <input
    type={mode}
    aria-label={label}
    defaultValue={value}
    onChange={({ target }) => target.value && onChange(target.value)}
    style={{ padding: 12, fontSize: 18 }}
  />
);

export const BrowserPdfView = ({ uri }: PdfViewProps) => (
  <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={FILL} />
);

/** A video element cannot send headers, so a source that needs them is fetched whole. */
const resolveSource = async (uri: string, headers?: Record<string, string>) =>
  headers ? URL.createObjectURL(await (await fetch(uri, { headers })).blob()) : uri;

export const BrowserVideoPlayer = (props: VideoPlayerProps) => {
  const { uri, headers, startSeconds = 0, playbackRate = 1, onProgress, onEnd, onError } = props;
  const videoRef = useRef<HTMLVideoElement>(null);
  const isFocused = useIsFocused();

  const loadSource = useEffectEvent((sourceUri: string) =>
    resolveSource(sourceUri, headers).then(
      src => videoRef.current?.setAttribute('src', src),
      onError
    )
  );
  useEffect(() => void loadSource(uri), [uri]);
  useEffect(() => {
    Object.assign(videoRef.current ?? {}, { playbackRate, defaultPlaybackRate: playbackRate });
  }, [playbackRate]);
  useEffect(() => {
    if (!isFocused) videoRef.current?.pause();
  }, [isFocused]);

  return (
    <video
      ref={videoRef}
      controls
      autoPlay
      style={FILL}
      onLoadedMetadata={({ currentTarget }) =>
        Object.assign(currentTarget, { currentTime: startSeconds })
      }
      onTimeUpdate={({ currentTarget }) =>
        onProgress?.(currentTarget.currentTime, currentTarget.duration)
      }
      onEnded={() => onEnd?.()}
      onError={() => onError()}
    />
  );
};

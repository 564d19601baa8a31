import type { ComponentType } from 'react';

import type { FilePicker, FileStore } from './files';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Wall-clock text: `yyyy-MM-dd` or `HH:mm`. */
  value: string;
  label: string;
  language: string;
  onChange: (value: string) => void;
  onCancel: () => void;
}

export interface PdfViewProps {
  /** A local file. */
  uri: string;
  onError: () => void;
  /** Receives a URL of any scheme. The view follows a link to one of its own pages itself. */
  onLinkPress: (url: string) => void;
}

export interface VideoPlayerProps {
  uri: string;
  headers?: Record<string, string>;
  /** Read once, when the source has loaded. */
  startSeconds?: number;
  playbackRate?: number;
  onProgress?: (positionSeconds: number, durationSeconds: number) => void;
  onEnd?: () => void;
  onError: () => void;
}

export interface CoreAdapters {
  apiUrl: string;
  secureStore: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    deleteItem(key: string): Promise<void>;
  };
  crashReporter: { recordError(error: Error): void };
  connectivity: { subscribe(listener: (isOnline: boolean) => void): () => void };
  deepLinks: {
    /** Reports the launch link and each later one, as a path without the scheme. */
    subscribe(listener: (path: string) => void): () => void;
  };
  system: {
    openSettings(): Promise<void>;
    /** Styles the keyboard, the navigation bar and the system's dialogs. */
    setTheme(theme: 'system' | 'light' | 'dark'): void;
    shareText(text: string): Promise<void>;
  };
  fileStore: FileStore;
  filePicker: FilePicker;
  printer: {
    /** Renders `html` on A4 pages and opens the share sheet with `<name>.pdf`. */
    sharePdf(document: { name: string; html: string; isLandscape: boolean }): Promise<void>;
  };
  dateTimePicker: {
    /** A dialog reports one final value. An inline picker reports each change. */
    presentation: 'dialog' | 'inline';
    Picker: ComponentType<DateTimePickerProps>;
  };
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
  /** Fills its parent, with the platform's controls. Plays audio too. Pauses under another screen. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

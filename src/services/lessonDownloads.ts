import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import type { Adapters } from '@/adapters';
import { listRichTextImages } from '@/utils/richText';

import type { LessonContent, LessonDetail, LessonSummary } from './api/generated/types.gen';
import { zLessonDetail, zLessonSummary } from './api/generated/zod.gen';
import { downloadToPath } from './fileTransfers';
import { getUserDirectory, getUserKey, listKeysWithPrefix } from './userStorage';

export interface MemberScope {
  userId: string;
  orgId: string;
}

/** Written last, so it exists only for a complete download. The lesson's body is in a file. */
export interface LessonDownload {
  lesson: LessonSummary;
  revision: number;
  sizeBytes: number;
}

interface LessonFile {
  fileId: string;
  url: string;
  name: string;
  /** Only weighs the progress. */
  estimatedBytes: number;
}

const ESTIMATED_IMAGE_BYTES = 200_000;
const DETAIL_FILE_NAME = 'lesson.json';

/** Running downloads by item id. They continue after the user leaves the lesson. */
export const activeDownloads = createStore<
  Record<string, { lesson: LessonSummary; progress: number; cancel: () => void }>
>(() => ({}));

const getRecordKey = ({ userId, orgId }: MemberScope, itemId: string) =>
  getUserKey(userId, `lessonDownload:${orgId}:${itemId}`);

const getDirectory = ({ userId, orgId }: MemberScope, itemId: string) =>
  `${getUserDirectory(userId)}/lessons/${orgId}/${itemId}`;

const getRevisionDirectory = (scope: MemberScope, itemId: string, revision: number) =>
  `${getDirectory(scope, itemId)}/${revision}`;

const listLessonFiles = ({ body, video }: LessonContent): LessonFile[] => {
  const images = new Map(listRichTextImages(body).map(image => [image.fileId, image]));
  const files = [...images.values()].map(({ fileId, url }) => ({
    fileId,
    url,
    name: fileId,
    estimatedBytes: ESTIMATED_IMAGE_BYTES,
  }));
  if (!video) return files;
  // iOS chooses the decoder of a local video by its extension.
  return [
    ...files,
    { ...video, name: `video.${video.extension}`, estimatedBytes: video.sizeBytes },
  ];
};

const readRecord = async (scope: MemberScope, itemId: string): Promise<LessonDownload | null> =>
  JSON.parse((await AsyncStorage.getItem(getRecordKey(scope, itemId))) ?? 'null');

const writeRecord = (scope: MemberScope, record: LessonDownload) =>
  AsyncStorage.setItem(getRecordKey(scope, record.lesson.id), JSON.stringify(record));

export const listLessonDownloads = async (scope: MemberScope): Promise<LessonDownload[]> => {
  const entries = await AsyncStorage.multiGet(await listKeysWithPrefix(getRecordKey(scope, '')));
  return entries.flatMap(([, json]) => (json ? [JSON.parse(json)] : []));
};

/** Returns the stored lesson and its files' URIs by file id, or null. */
export const readLessonDownload = async (
  { fileStore }: Adapters,
  scope: MemberScope,
  itemId: string
) => {
  const record = await readRecord(scope, itemId);
  if (!record) return null;
  const directory = getRevisionDirectory(scope, itemId, record.revision);
  const json = await fileStore.readText(`${directory}/${DETAIL_FILE_NAME}`);
  const lesson: LessonDetail = zLessonDetail.parse({ ...JSON.parse(json), ...record.lesson });
  const uris: Record<string, string> = {};
  for (const file of lesson.content ? listLessonFiles(lesson.content) : []) {
    uris[file.fileId] = await fileStore.getUri(`${directory}/${file.name}`);
  }
  return { ...record, lesson, uris };
};

export const deleteLessonDownload = async (
  { fileStore }: Adapters,
  scope: MemberScope,
  itemId: string
) => {
  await AsyncStorage.removeItem(getRecordKey(scope, itemId));
  await fileStore.deleteDirectory(getDirectory(scope, itemId));
};

/** Lets a downloaded lesson resume offline. Does nothing for any other lesson. */
export const updateDownloadedProgress = async (
  scope: MemberScope,
  itemId: string,
  progress: { fraction: number; isFinished: boolean }
) => {
  const record = await readRecord(scope, itemId);
  if (!record) return;
  const isFinished = record.lesson.isFinished || progress.isFinished;
  const lesson = { ...record.lesson, progressFraction: progress.fraction, isFinished };
  await writeRecord(scope, { ...record, lesson });
};

const downloadFiles = async (
  adapters: Adapters,
  directory: string,
  files: LessonFile[],
  { signal, onProgress }: { signal: AbortSignal; onProgress: (fraction: number) => void }
) => {
  const totalBytes = files.reduce((total, file) => total + file.estimatedBytes, 0);
  let completedBytes = 0;
  for (const { url, name, estimatedBytes } of files) {
    if (signal.aborted) break;
    await downloadToPath(adapters, {
      url,
      path: `${directory}/${name}`,
      signal,
      onProgress: fraction => onProgress((completedBytes + fraction * estimatedBytes) / totalBytes),
    });
    completedBytes += estimatedBytes;
  }
  if (signal.aborted) throw new Error(`the download to directory=${directory} was cancelled`);
};

/** Resolves to false when cancelled. An earlier revision stays usable until the new one is whole. */
export const downloadLesson = async (
  adapters: Adapters,
  scope: MemberScope,
  detail: LessonDetail
) => {
  const { id, content } = detail;
  const previous = await readRecord(scope, id);
  if (!content || id in activeDownloads.getState()) return false;
  if (previous?.revision === content.revision) return true;
  const { fileStore } = adapters;
  const lesson = zLessonSummary.parse(detail);
  const directory = getRevisionDirectory(scope, id, content.revision);
  const files = listLessonFiles(content);
  const controller = new AbortController();
  const onProgress = (progress: number) =>
    activeDownloads.setState({ [id]: { lesson, progress, cancel: () => controller.abort() } });

  onProgress(0);
  try {
    await downloadFiles(adapters, directory, files, { signal: controller.signal, onProgress });
    await fileStore.writeFile(`${directory}/${DETAIL_FILE_NAME}`, JSON.stringify(detail), 'utf8');
    const names = [DETAIL_FILE_NAME, ...files.map(file => file.name)];
    const sizes = await Promise.all(names.map(name => fileStore.getSize(`${directory}/${name}`)));
    const sizeBytes = sizes.reduce<number>((total, size) => total + (size ?? 0), 0);
    await writeRecord(scope, { lesson, revision: content.revision, sizeBytes });
  } catch (error) {
    await fileStore.deleteDirectory(directory);
    if (controller.signal.aborted) return false;
    throw error;
  } finally {
    activeDownloads.setState(({ [id]: _finished, ...others }) => others, true);
  }
  if (previous) await fileStore.deleteDirectory(getRevisionDirectory(scope, id, previous.revision));
  return true;
};

export const cancelAllDownloads = () =>
  Object.values(activeDownloads.getState()).forEach(download => download.cancel());

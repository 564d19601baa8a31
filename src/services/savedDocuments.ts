import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '@/adapters';

import type { LibraryDocumentDetail } from './api/generated/types.gen';
import { zLibraryDocumentDetail } from './api/generated/zod.gen';
import { downloadToPath } from './fileTransfers';
import { buildLocalPath } from './localFiles';
import { getUserDirectory, getUserKey, listKeysWithPrefix } from './userStorage';

/** What the list of saved documents needs. The article itself is in a file. */
export type SavedDocumentSummary = Omit<LibraryDocumentDetail, 'body' | 'content'>;

const listImages = ({ content }: LibraryDocumentDetail) =>
  content?.blocks.filter(block => block.type === 'image') ?? [];

/** The Library documents on this phone. They are files, because the query cache evicts. */
export const createSavedDocuments = (adapters: Adapters, userId: string, orgId: string) => {
  const { fileStore } = adapters;
  const getKey = (documentId: string) => getUserKey(userId, `library:${orgId}:${documentId}`);
  const getDirectory = (documentId: string) => `${getUserDirectory(userId)}/library-${documentId}`;
  const getJsonPath = (documentId: string) => `${getDirectory(documentId)}/document.json`;
  const hasFile = async (path: string) => (await fileStore.getSize(path)) !== null;

  const readSummary = async (key: string): Promise<SavedDocumentSummary | null> =>
    JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');

  const deletePdfOtherThan = async (documentId: string, keptFileId: string | undefined) => {
    const fileId = (await readSummary(getKey(documentId)))?.file?.id;
    if (fileId && fileId !== keptFileId)
      await fileStore.deleteDirectory(`${getUserDirectory(userId)}/${fileId}`);
  };

  return {
    /** The viewer downloads a PDF itself, with progress. */
    saveDocument: async (document: LibraryDocumentDetail) => {
      const { body: _body, content: _content, ...summary } = document;
      await deletePdfOtherThan(document.id, document.file?.id);
      await fileStore.writeFile(getJsonPath(document.id), JSON.stringify(document), 'utf8');
      await AsyncStorage.setItem(getKey(document.id), JSON.stringify(summary));
      for (const { fileId, url } of listImages(document)) {
        const path = `${getDirectory(document.id)}/${fileId}`;
        if (!(await hasFile(path))) await downloadToPath(adapters, { url, path });
      }
    },

    readDocument: async (documentId: string) => {
      if (!(await hasFile(getJsonPath(documentId)))) return null;
      const document = zLibraryDocumentDetail.parse(
        JSON.parse(await fileStore.readText(getJsonPath(documentId)))
      );
      const imageUris: Record<string, string> = {};
      for (const { fileId } of listImages(document)) {
        const path = `${getDirectory(documentId)}/${fileId}`;
        if (await hasFile(path)) imageUris[fileId] = await fileStore.getUri(path);
      }
      return { document, imageUris };
    },

    removeDocument: async (documentId: string) => {
      await deletePdfOtherThan(documentId, undefined);
      await AsyncStorage.removeItem(getKey(documentId));
      await fileStore.deleteDirectory(getDirectory(documentId));
    },

    /** Leaves out a PDF whose download did not finish. */
    listDocuments: async () => {
      const documents: SavedDocumentSummary[] = [];
      for (const summary of await Promise.all(
        (await listKeysWithPrefix(getKey(''))).map(readSummary)
      )) {
        const pdfPath = summary?.file && buildLocalPath(userId, summary.file.name, summary.file.id);
        if (summary && (!pdfPath || (await hasFile(pdfPath)))) documents.push(summary);
      }
      return documents.sort(
        (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)
      );
    },
  };
};

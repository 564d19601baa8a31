import type { FileRef } from '@/services/api/generated/types.gen';

export type FileRouteParams = {
  FileViewer: { files: FileRef[]; index?: number };
};

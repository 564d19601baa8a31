import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { FileRouteParams } from '@/routes/files';
import { FileViewerScreen } from '@/screens/files/FileViewerScreen';

export const fileNavigation: DomainNavigation<FileRouteParams> = {
  screens: { FileViewer: { getComponent: () => FileViewerScreen, options: MODAL_OPTIONS } },
};

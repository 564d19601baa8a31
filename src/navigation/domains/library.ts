import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { LibraryRouteParams } from '@/routes/library';
import { LibraryCategoryFormScreen } from '@/screens/library/LibraryCategoryFormScreen';
import { LibraryCategoryScreen } from '@/screens/library/LibraryCategoryScreen';
import { LibraryDocumentFormScreen } from '@/screens/library/LibraryDocumentFormScreen';
import { LibraryDocumentScreen } from '@/screens/library/LibraryDocumentScreen';
import { LibrarySavedScreen } from '@/screens/library/LibrarySavedScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';

export const libraryNavigation: DomainNavigation<LibraryRouteParams> = {
  screens: {
    Library: { getComponent: () => LibraryScreen, path: 'library' },
    LibrarySaved: { getComponent: () => LibrarySavedScreen },
    LibraryCategory: { getComponent: () => LibraryCategoryScreen },
    LibraryCategoryForm: { getComponent: () => LibraryCategoryFormScreen, options: MODAL_OPTIONS },
    LibraryDocument: {
      getComponent: () => LibraryDocumentScreen,
      path: 'library/documents/:documentId',
    },
    LibraryDocumentForm: { getComponent: () => LibraryDocumentFormScreen, options: MODAL_OPTIONS },
  },
};

import type { DomainNavigation } from '@/navigation/definitions';
import type { LibraryRouteParams } from '@/routes/library';

export const libraryNavigation: DomainNavigation<LibraryRouteParams> = { screens: {} };

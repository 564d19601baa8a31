import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { DiscoverRouteParams } from '@/routes/discover';
import { DiscoverProfileScreen } from '@/screens/discover/DiscoverProfileScreen';
import { DiscoverScreen } from '@/screens/discover/DiscoverScreen';
import { ThreadFormScreen } from '@/screens/discover/ThreadFormScreen';
import { ThreadScreen } from '@/screens/discover/ThreadScreen';

export const discoverNavigation: DomainNavigation<DiscoverRouteParams> = {
  screens: {
    Discover: { getComponent: () => DiscoverScreen, path: 'discover' },
    DiscoverThread: { getComponent: () => ThreadScreen, path: 'discover/threads/:threadId' },
    DiscoverThreadForm: { getComponent: () => ThreadFormScreen, options: MODAL_OPTIONS },
    DiscoverProfile: { getComponent: () => DiscoverProfileScreen, path: 'discover/people/:userId' },
  },
};

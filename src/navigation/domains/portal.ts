import LayoutGrid from 'lucide-react-native/icons/layout-grid';

import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { PortalRouteParams } from '@/routes/portal';
import { PortalItemFormScreen } from '@/screens/portal/PortalItemFormScreen';
import { PortalItemScreen } from '@/screens/portal/PortalItemScreen';
import { PortalManageScreen } from '@/screens/portal/PortalManageScreen';
import { PortalPasteLinksScreen } from '@/screens/portal/PortalPasteLinksScreen';
import { PortalScreen } from '@/screens/portal/PortalScreen';
import { PortalViewAsScreen } from '@/screens/portal/PortalViewAsScreen';

export const portalNavigation: DomainNavigation<PortalRouteParams> = {
  screens: {
    PortalItem: {
      getComponent: () => PortalItemScreen,
      path: 'portal/items/:itemId',
      options: MODAL_OPTIONS,
    },
    PortalManage: { getComponent: () => PortalManageScreen, path: 'portal/manage' },
    PortalItemForm: {
      getComponent: () => PortalItemFormScreen,
      path: 'portal/manage/items/:itemId',
      options: MODAL_OPTIONS,
    },
    PortalPasteLinks: { getComponent: () => PortalPasteLinksScreen, options: MODAL_OPTIONS },
    PortalViewAs: { getComponent: () => PortalViewAsScreen },
  },
  tabs: { Portal: { getComponent: () => PortalScreen, path: 'portal', icon: LayoutGrid } },
};

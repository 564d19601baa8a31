export type PortalRouteParams = {
  PortalItem: { itemId: string };
  PortalManage: undefined;
  PortalItemForm:
    { itemId: string } | { kind: 'link' | 'app' | 'media'; sectionId?: string | null };
  PortalPasteLinks: { sectionId?: string | null };
  PortalViewAs: undefined;
};

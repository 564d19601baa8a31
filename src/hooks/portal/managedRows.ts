import type { ManagedPortal, ManagedPortalItem } from '@/services/api/generated/types.gen';

export interface SectionRow {
  kind: 'section';
  key: string;
  /** Both are null for the items with no section. */
  sectionId: string | null;
  title: string | null;
  itemCount: number;
}

export type ManagedRow = SectionRow | { kind: 'item'; key: string; item: ManagedPortalItem };

export interface ItemDestination {
  sectionId: string | null;
  /** Null for the first item of the section. */
  afterId: string | null;
}

/** Each section's heading, followed by its items when `isExpanded` says so. */
export const listManagedRows = (
  portal: ManagedPortal,
  isExpanded: (sectionId: string | null) => boolean
): ManagedRow[] =>
  [...portal.sections, { id: null, title: null }].flatMap(({ id, title }) => {
    const items = portal.items.filter(item => item.sectionId === id);
    const shownItems = isExpanded(id) ? items : [];
    return [
      { kind: 'section', key: id ?? 'unsectioned', sectionId: id, title, itemCount: items.length },
      ...shownItems.map(item => ({ kind: 'item' as const, key: item.id, item })),
    ];
  });

/** Where an item goes when it is dropped directly below `previousRow`. */
export const getDestination = (previousRow: ManagedRow): ItemDestination =>
  previousRow.kind === 'section'
    ? { sectionId: previousRow.sectionId, afterId: null }
    : { sectionId: previousRow.item.sectionId, afterId: previousRow.item.id };

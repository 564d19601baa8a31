import type { PortalEntry, PortalOverview } from '@/services/api/generated/types.gen';
import { splitIntoChunks } from '@/utils/collections';
import { foldForSearch } from '@/utils/portal/searchText';

const TILES_PER_ROW = 4;
const MEDIA_PER_ROW = 2;
const COLLAPSED_MEDIA_COUNT = 4;

/** One cell of the Portal's virtualised list. */
export type PortalRow = { key: string } & (
  | { type: 'featured' | 'media'; items: PortalEntry[] }
  | { type: 'tiles'; items: PortalEntry[]; isFirst: boolean; isLast: boolean }
  | { type: 'result'; item: PortalEntry; isFirst: boolean; isLast: boolean }
  | { type: 'heading'; title: string; collapsedKey?: string }
);

interface RowOptions {
  titles: { favourites: string; recent: string; unsectioned: string };
  expandedKeys: string[];
}

const buildTileRows = (key: string, items: PortalEntry[]) =>
  splitIntoChunks(items, TILES_PER_ROW).map((rowItems, index, chunks): PortalRow => ({
    type: 'tiles',
    key: `${key}:tiles:${index}`,
    items: rowItems,
    isFirst: index === 0,
    isLast: index === chunks.length - 1,
  }));

const buildShortcutRows = (key: string, title: string, items: PortalEntry[]): PortalRow[] =>
  items.length > 0 ? [{ type: 'heading', key, title }, ...buildTileRows(key, items)] : [];

const buildSectionRows = (
  key: string,
  title: string,
  items: PortalEntry[],
  isExpanded: boolean
): PortalRow[] => {
  if (items.length === 0) return [];
  const media = items.filter(item => item.kind === 'media');
  const shownMedia = isExpanded ? media : media.slice(0, COLLAPSED_MEDIA_COUNT);
  return [
    {
      type: 'heading',
      key,
      title,
      collapsedKey: shownMedia.length < media.length ? key : undefined,
    },
    ...buildTileRows(
      key,
      items.filter(item => item.kind !== 'media')
    ),
    ...splitIntoChunks(shownMedia, MEDIA_PER_ROW).map((rowItems, index): PortalRow => ({
      type: 'media',
      key: `${key}:media:${index}`,
      items: rowItems,
    })),
  ];
};

const listOldestFirst = (items: PortalEntry[], field: 'favouritedAt' | 'lastOpenedAt') =>
  items
    .filter(item => item[field])
    .sort((first, second) => Date.parse(first[field] ?? '') - Date.parse(second[field] ?? ''));

export const buildPortalRows = (
  { sections, items }: PortalOverview,
  options: RowOptions
): PortalRow[] => {
  const { titles, expandedKeys } = options;
  const featured = items.filter(item => item.isFeatured);
  const recent = listOldestFirst(items, 'lastOpenedAt').filter(item => !item.favouritedAt);
  return [
    ...(featured.length > 0
      ? [{ type: 'featured', key: 'featured', items: featured } as const]
      : []),
    ...buildShortcutRows('favourites', titles.favourites, listOldestFirst(items, 'favouritedAt')),
    ...buildShortcutRows('recent', titles.recent, recent.slice(-TILES_PER_ROW).reverse()),
    ...[...sections, { id: null, title: titles.unsectioned }].flatMap(({ id, title }) => {
      const key = id ?? 'unsectioned';
      const sectionItems = items.filter(item => item.sectionId === id);
      return buildSectionRows(key, title, sectionItems, expandedKeys.includes(key));
    }),
  ];
};

export const buildSearchRows = ({ sections, items }: PortalOverview, search: string) => {
  const sectionTitles = new Map<string | null, string>(
    sections.map(({ id, title }) => [id, title])
  );
  const query = foldForSearch(search);
  return items
    .filter(({ title, host, sectionId }) =>
      [title, host, sectionTitles.get(sectionId)].some(
        text => text && foldForSearch(text).includes(query)
      )
    )
    .map((item, index, matches): PortalRow => ({
      type: 'result',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === matches.length - 1,
    }));
};

import { z } from 'zod';

import type { ContentItemDetail, ContentKind } from '@/services/api/generated/types.gen';
import { zContentItemSave } from '@/services/api/generated/zod.gen';
import { toAttachment, type Attachment } from '@/services/attachmentUploads';
import { parseTypedNumber } from '@/utils/text';
import { fromTrimmedText } from '@/utils/validation';

const { shape } = zContentItemSave;

export const contentItemFormSchema = z.object({
  title: fromTrimmedText(shape.title),
  summary: shape.summary,
  bodyMarkdown: shape.bodyMarkdown,
  level: shape.level,
  learningArea: shape.learningArea,
  subject: fromTrimmedText(shape.subject),
  unit: shape.unit,
  standardCodes: shape.standardCodes,
  indicator: shape.indicator,
  source: shape.source,
  licence: shape.licence,
  timeLimitMin: z
    .string()
    .transform((text): number | null | undefined => (text.trim() ? parseTypedNumber(text) : null))
    .pipe(shape.timeLimitMin),
});

export type ContentItemFormValues = z.input<typeof contentItemFormSchema>;

/** All that the editor holds. It is stored on the device while it differs from the server's item. */
export interface ContentItemDraft {
  itemId: string;
  kind: ContentKind;
  /** Null until the server has the item. */
  baseRevision: number | null;
  values: Partial<ContentItemFormValues>;
  video: Attachment[];
  cover: Attachment[];
}

export const getDraftName = (itemId: string) => `contentItem:${itemId}`;

export const buildDraft = (
  itemId: string,
  kind: ContentKind,
  item?: ContentItemDetail
): ContentItemDraft => ({
  itemId,
  kind,
  baseRevision: item?.revision ?? null,
  values: {
    title: item?.title ?? '',
    summary: item?.summary ?? '',
    bodyMarkdown: item?.bodyMarkdown ?? '',
    level: item?.level,
    learningArea: item?.learningArea,
    subject: item?.subject ?? '',
    unit: item?.unit ?? '',
    standardCodes: item?.standardCodes ?? [],
    indicator: item?.indicator ?? '',
    source: item?.source ?? '',
    licence: item?.licence ?? 'allRightsReserved',
    timeLimitMin: kind === 'pastExam' ? String(item?.durationMin ?? '') : '',
  },
  video: item?.video ? [toAttachment(item.video)] : [],
  cover: item?.cover ? [toAttachment(item.cover)] : [],
});

const listComparedValues = ({ values, video, cover }: ContentItemDraft) => [
  ...contentItemFormSchema.keyof().options.map(name => values[name]),
  video[0]?.id,
  cover[0]?.id,
];

export const hasSameContent = (draft: ContentItemDraft, other: ContentItemDraft) =>
  JSON.stringify(listComparedValues(draft)) === JSON.stringify(listComparedValues(other));

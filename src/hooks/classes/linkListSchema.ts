import { z } from 'zod';

import { zAnnouncementUpdate } from '@/services/api/generated/zod.gen';

export const removeBlankLinks = (links: string[]) => links.filter(link => link.trim());

/** The links of a form, without its blank rows. The server checks each address. */
export const linkListSchema = z
  .array(z.string())
  .transform(removeBlankLinks)
  .pipe(zAnnouncementUpdate.shape.links.unwrap().unwrap());

import type { PortalAdapters } from '@/adapters/portal';

export const browserPortalAdapters: PortalAdapters = {};

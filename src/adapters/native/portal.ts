import type { PortalAdapters } from '@/adapters/portal';

export const nativePortalAdapters: PortalAdapters = {};

export type PortalAdapters = Record<never, never>;

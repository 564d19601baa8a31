import type { CoreAdapters } from './core';

/** The device features that an entry point hands to `App`. */
export type Adapters = CoreAdapters;

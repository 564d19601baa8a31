import { create } from 'zustand';

/** A deep-link path that waits until its screen exists, which can be after sign-in. */
export const usePendingLink = create<{ path: string | null }>(() => ({ path: null }));

export const HOME_PATH = 'home';

/** Opens the screen whose route has `path`, such as `assignments/<id>`. */
export const openPath = (path: string) => usePendingLink.setState({ path });

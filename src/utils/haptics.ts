import { selectionAsync } from 'expo-haptics';

/** Marks answering, ticking, dragging and submitting. A device without haptics ignores it. */
export const playLightHaptic = () => {
  selectionAsync().catch(() => undefined);
};

import { createStore } from 'zustand';

import type { MediaTrack, RtcAdapter } from '@/adapters/meetings';

export interface LocalMediaState {
  microphone: MediaTrack | null;
  camera: MediaTrack | null;
  isMuted: boolean;
  facingMode: 'user' | 'environment';
  isMicrophoneDenied: boolean;
  isCameraDenied: boolean;
}

/** The phone's own microphone and camera, from the pre-join screen to the end of the meeting. */
export const createLocalMedia = (rtc: RtcAdapter) => {
  const store = createStore<LocalMediaState>(() => ({
    microphone: null,
    camera: null,
    isMuted: true,
    facingMode: 'user',
    isMicrophoneDenied: false,
    isCameraDenied: false,
  }));
  let lastChange: Promise<unknown> = Promise.resolve();
  let isCameraPaused = false;

  /** Captures take time, so changes run in order and a late one cannot undo a newer one. */
  const enqueueChange = (change: () => unknown) => (lastChange = lastChange.then(change));

  const applyMuted = async (isMuted: boolean) => {
    let { microphone } = store.getState();
    if (!microphone && !isMuted) {
      microphone = await rtc.captureMicrophone().catch(() => null);
      store.setState({ microphone, isMicrophoneDenied: !microphone });
    }
    if (microphone) microphone.enabled = !isMuted;
    store.setState({ isMuted: isMuted || !microphone });
  };

  const applyCamera = async (isOn: boolean) => {
    const { camera: previousCamera, facingMode } = store.getState();
    isCameraPaused = false;
    store.setState({ camera: null });
    // A phone cannot open two cameras, and an open one keeps the system's indicator lit.
    if (previousCamera) rtc.releaseTrack(previousCamera);
    if (!isOn) return;
    const camera = await rtc.captureCamera(facingMode).catch(() => null);
    store.setState({ camera, isCameraDenied: !camera });
  };

  return {
    store,
    setMuted: (isMuted: boolean) => enqueueChange(() => applyMuted(isMuted)),
    setCameraOn: (isOn: boolean) => enqueueChange(() => applyCamera(isOn)),
    pauseCamera: () =>
      enqueueChange(async () => {
        if (!store.getState().camera) return;
        await applyCamera(false);
        isCameraPaused = true;
      }),
    resumeCamera: () => enqueueChange(() => isCameraPaused && applyCamera(true)),
    flipCamera: () =>
      enqueueChange(() => {
        store.setState(({ facingMode }) => ({
          facingMode: facingMode === 'user' ? 'environment' : 'user',
        }));
        return applyCamera(true);
      }),
    release: () =>
      enqueueChange(() => {
        const { microphone, camera } = store.getState();
        isCameraPaused = false;
        store.setState({ microphone: null, camera: null });
        for (const track of [microphone, camera]) if (track) rtc.releaseTrack(track);
      }),
  };
};

export type LocalMedia = ReturnType<typeof createLocalMedia>;

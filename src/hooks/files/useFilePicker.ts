import { useTranslation } from 'react-i18next';

import type { LocalFile, TemporaryFile } from '@/adapters/files';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { getErrorMessage, getRefusal } from '@/services/api/errors';
import { keepPickedFile } from '@/services/localFiles';
import { askConfirmation, showToast } from '@/store/feedback';

export type FileSource = 'camera' | 'photos' | 'videos' | 'documents';

interface PickOptions {
  isMultiple?: boolean;
  mimes?: string[];
}

/** Returns a function that picks files and keeps them on the device. It explains each refusal. */
export const useFilePicker = () => {
  const { t } = useTranslation('files');
  const adapters = useAdapters();
  const { userId } = useMembership();

  const takePhoto = async () => {
    const photos = await adapters.filePicker.takePhoto();
    if (photos !== 'permissionDenied') return photos;
    const shouldOpenSettings = await askConfirmation({
      title: t('cameraDenied.title'),
      message: t('cameraDenied.message'),
      confirmLabel: t('openSettings', { ns: 'common' }),
    });
    if (shouldOpenSettings) await adapters.system.openSettings();
    return [];
  };

  const openPicker = (source: FileSource, { isMultiple = false, mimes }: PickOptions) => {
    if (source === 'camera') return takePhoto();
    if (source === 'photos') return adapters.filePicker.pickPhotos({ isMultiple });
    if (source === 'videos') return adapters.filePicker.pickVideo();
    return adapters.filePicker.pickDocuments({ isMultiple, mimes });
  };

  const reportFailure = (error: unknown): never[] => {
    const message = getRefusal(error) ? getErrorMessage(error) : t('pickFailed');
    showToast({ kind: 'error', message });
    return [];
  };

  const keepFile = (picked: TemporaryFile) =>
    keepPickedFile(adapters, userId, picked).then(file => [file], reportFailure);

  return async (source: FileSource, options: PickOptions = {}): Promise<LocalFile[]> => {
    const pickedFiles = await openPicker(source, options).catch(reportFailure);
    return (await Promise.all(pickedFiles.map(keepFile))).flat();
  };
};

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/adapters/files';
import { AttachmentField } from '@/components/files/AttachmentField';
import { Column, Text } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import type { AttachmentControls } from '@/hooks/files/useAttachments';
import { deleteLocalFile } from '@/services/localFiles';
import { MAX_FILE_BYTES, MEGABYTE } from '@/utils/files';

const PLAYABLE_VIDEO_MIMES = ['video/mp4', 'video/quicktime'];

interface MediaFieldProps {
  controls: AttachmentControls;
  error?: string;
}

/** Holds one file: the first that was picked replaces the current one. */
const useSingleFileControls = (
  controls: AttachmentControls,
  acceptFile: (file: LocalFile) => boolean = () => true
): AttachmentControls => {
  const adapters = useAdapters();

  const addFiles = (files: LocalFile[]) => {
    const accepted = files.slice(0, 1).filter(acceptFile);
    for (const file of files) if (!accepted.includes(file)) void deleteLocalFile(adapters, file);
    if (accepted.length === 0) return;
    controls.fileIds.forEach(controls.removeAttachment);
    controls.addFiles(accepted);
  };
  return { ...controls, addFiles };
};

export const VideoField = ({ controls, error }: MediaFieldProps) => {
  const { t } = useTranslation('content');
  const [refusal, setRefusal] = useState<string>();
  const videoControls = useSingleFileControls(controls, ({ mime, name }) => {
    const isPlayable = PLAYABLE_VIDEO_MIMES.includes(mime);
    setRefusal(isPlayable ? undefined : t('editor.unplayableFile', { name }));
    return isPlayable;
  });

  return (
    <Column gap="xs">
      <AttachmentField
        label={t('kinds.video')}
        controls={videoControls}
        sources={['videos', 'documents']}
        isMultiple={false}
        error={refusal ?? error}
      />
      <Text variant="secondary">
        {t('editor.videoHint', { maxMegabytes: MAX_FILE_BYTES / MEGABYTE })}
      </Text>
    </Column>
  );
};

export const CoverField = ({ controls, error }: MediaFieldProps) => {
  const { t } = useTranslation('content');

  return (
    <AttachmentField
      label={t('editor.cover')}
      controls={useSingleFileControls(controls)}
      sources={['photos']}
      isMultiple={false}
      error={error}
    />
  );
};

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/adapters/files';
import { AttachmentField } from '@/components/files/AttachmentField';
import { Column, Text } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import type { AttachmentControls } from '@/hooks/files/useAttachments';
import { limitToOneFile } from '@/hooks/files/useSingleAttachment';
import { deleteLocalFile } from '@/services/localFiles';
import { MAX_FILE_BYTES, MEGABYTE } from '@/utils/files';

const PLAYABLE_VIDEO_MIMES = ['video/mp4', 'video/quicktime'];

interface MediaFieldProps {
  controls: AttachmentControls;
  error?: string;
}

export const VideoField = ({ controls, error }: MediaFieldProps) => {
  const { t } = useTranslation('content');
  const [refusal, setRefusal] = useState<string>();
  const adapters = useAdapters();

  const addVideo = ([file]: LocalFile[]) => {
    if (!file) return;
    const isPlayable = PLAYABLE_VIDEO_MIMES.includes(file.mime);
    setRefusal(isPlayable ? undefined : t('editor.unplayableFile', { name: file.name }));
    if (isPlayable) limitToOneFile(controls).addFiles([file]);
    else void deleteLocalFile(adapters, file);
  };

  return (
    <Column gap="xs">
      <AttachmentField
        label={t('kinds.video')}
        controls={{ ...controls, addFiles: addVideo }}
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
      controls={limitToOneFile(controls)}
      sources={['photos']}
      isMultiple={false}
      error={error}
    />
  );
};

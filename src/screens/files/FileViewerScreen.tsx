import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFile } from '@/components/files/FileList';
import { FilePreview } from '@/components/files/FilePreview';
import { Column, IconButton, Screen, Text } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import { useDownloadedFile } from '@/hooks/files/useDownloadedFile';
import type { ScreenProps } from '@/routes';
import type { FileRef } from '@/services/api/generated/types.gen';
import { darkPalette, PaletteContext } from '@/theme';

const ShareButton = ({ file }: { file: FileRef }) => {
  const { t } = useTranslation();
  const { fileStore } = useAdapters();
  const localFile = useDownloadedFile(file).query.data?.localFile;

  return (
    <IconButton
      icon={Share}
      label={t('share')}
      isDisabled={!localFile}
      onPress={() => localFile && fileStore.shareFile(localFile)}
    />
  );
};

export const FileViewerScreen = ({ route }: ScreenProps<'FileViewer'>) => {
  const { t } = useTranslation();
  const { files } = route.params;
  const [index, setIndex] = useState(route.params.index ?? 0);
  const file = files[index];
  if (!file) return null;

  const pager = (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('previous')}
        variant="tinted"
        isDisabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Column fill align="center">
        <Text variant="label">{`${index + 1}/${files.length}`}</Text>
      </Column>
      <IconButton
        icon={ChevronRight}
        label={t('next')}
        variant="tinted"
        isDisabled={index === files.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </>
  );

  return (
    <PaletteContext value={darkPalette}>
      <Screen
        variant="modal"
        title={file.name}
        subtitle={describeFile(file)}
        actions={<ShareButton file={file} />}
        footer={files.length > 1 && pager}
      >
        <FilePreview key={file.id} file={file} />
      </Screen>
    </PaletteContext>
  );
};

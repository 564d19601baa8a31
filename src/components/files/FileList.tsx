import { useNavigation } from '@react-navigation/native';

import { Column, ListRow } from '@/components/ui';
import type { FileRef } from '@/services/api/generated/types.gen';
import { formatFileSize, getFileExtension } from '@/utils/files';
import { joinDetails } from '@/utils/text';

import { FileIcon } from './FileIcon';

export const describeFile = (file: { name: string; sizeBytes: number }) =>
  joinDetails(getFileExtension(file.name), formatFileSize(file.sizeBytes));

/** Rows that open the file viewer. Place it in a `Card`. */
export const FileList = ({ files }: { files: FileRef[] }) => {
  const navigation = useNavigation();
  if (files.length === 0) return null;

  return (
    <Column gap="none">
      {files.map((file, index) => (
        <ListRow
          key={file.id}
          title={file.name}
          subtitle={describeFile(file)}
          leading={<FileIcon file={file} />}
          onPress={() => navigation.navigate('FileViewer', { files, index })}
        />
      ))}
    </Column>
  );
};

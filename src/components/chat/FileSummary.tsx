import { StyleSheet } from 'react-native';

import { FileIcon } from '@/components/files/FileIcon';
import { describeFile } from '@/components/files/FileList';
import { Column, Icon, Row, Text, type IconSource } from '@/components/ui';

interface FileSummaryProps {
  file: { name: string; mime: string; sizeBytes: number };
  icon?: IconSource;
}

export const FileSummary = ({ file, icon }: FileSummaryProps) => (
  <Row>
    <FileIcon file={file} />
    <Column gap="none" style={styles.texts}>
      <Text variant="strong" numberOfLines={2}>
        {file.name}
      </Text>
      <Text variant="secondary">{describeFile(file)}</Text>
    </Column>
    {icon && <Icon source={icon} color="primary" />}
  </Row>
);

const styles = StyleSheet.create({ texts: { flexShrink: 1 } });

import { StyleSheet } from 'react-native';

import { FileList } from '@/components/files/FileList';
import { Column } from '@/components/ui';
import type { FileRef } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme';

import { WebLinkRow } from './WebLinkRow';

/** The files and links of an announcement or an assignment. Place it in a `Card`. */
export const AttachedMaterials = ({ files, links }: { files: FileRef[]; links: string[] }) =>
  files.length + links.length > 0 && (
    <Column gap="none" style={styles.rows}>
      <FileList files={files} />
      {links.map((url, index) => (
        <WebLinkRow key={index} url={url} />
      ))}
    </Column>
  );

const styles = StyleSheet.create({ rows: { marginVertical: -spacing.sm } });

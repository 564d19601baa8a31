import File from 'lucide-react-native/icons/file';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import Music from 'lucide-react-native/icons/music';
import Video from 'lucide-react-native/icons/video';
import { StyleSheet } from 'react-native';

import { IconTile, RemoteImage, type IconSource } from '@/components/ui';
import { radii, type Tone } from '@/theme';

const STYLES_BY_MIME_PREFIX: [string, { icon: IconSource; tone: Tone }][] = [
  ['application/pdf', { icon: FileText, tone: 'red' }],
  ['image/', { icon: FileImage, tone: 'green' }],
  ['video/', { icon: Video, tone: 'purple' }],
  ['audio/', { icon: Music, tone: 'pink' }],
];

export const FileIcon = ({ file }: { file: { mime: string; thumbnailUrl?: string | null } }) => {
  if (file.thumbnailUrl) return <RemoteImage url={file.thumbnailUrl} style={styles.thumbnail} />;
  const match = STYLES_BY_MIME_PREFIX.find(([prefix]) => file.mime.startsWith(prefix));
  return <IconTile icon={match?.[1].icon ?? File} tone={match?.[1].tone ?? 'blue'} />;
};

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: radii.input },
});

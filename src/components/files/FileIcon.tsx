import File from 'lucide-react-native/icons/file';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import Music from 'lucide-react-native/icons/music';
import Video from 'lucide-react-native/icons/video';
import { StyleSheet, View } from 'react-native';

import { IconTile, RemoteImage, type IconSource } from '@/components/ui';
import { radii, type Tone } from '@/theme';

const STYLES_BY_MIME_PREFIX: [string, { icon: IconSource; tone: Tone }][] = [
  ['application/pdf', { icon: FileText, tone: 'red' }],
  ['image/', { icon: FileImage, tone: 'green' }],
  ['video/', { icon: Video, tone: 'purple' }],
  ['audio/', { icon: Music, tone: 'pink' }],
];

export const FileIcon = ({ file }: { file: { mime: string; thumbnailUrl?: string | null } }) => {
  const match = STYLES_BY_MIME_PREFIX.find(([prefix]) => file.mime.startsWith(prefix));

  // The icon shows through until the thumbnail has loaded.
  return (
    <View>
      <IconTile icon={match?.[1].icon ?? File} tone={match?.[1].tone ?? 'blue'} />
      {!!file.thumbnailUrl && (
        <RemoteImage url={file.thumbnailUrl} style={[StyleSheet.absoluteFill, styles.thumbnail]} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ thumbnail: { borderRadius: radii.input } });

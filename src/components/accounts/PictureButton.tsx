import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { LocalFile } from '@/adapters/files';
import { ActionSheet, Icon, Touchable } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useAdapters } from '@/hooks/app/useServices';
import { useFilePicker, type FileSource } from '@/hooks/files/useFilePicker';
import { deleteLocalFile } from '@/services/localFiles';
import { createStylesHook, radii, usePalette } from '@/theme';

interface PictureButtonProps {
  label: string;
  hasPicture: boolean;
  uploadPicture: (file: LocalFile) => Promise<unknown>;
  deletePicture: () => Promise<unknown>;
  /** The current picture. */
  children: ReactNode;
}

/** A profile photo or a logo that is replaced or removed on a tap. */
export const PictureButton = (props: PictureButtonProps) => {
  const { label, hasPicture, uploadPicture, deletePicture, children } = props;
  const { t } = useTranslation(['common', 'files']);
  const styles = useStyles();
  const palette = usePalette();
  const adapters = useAdapters();
  const pickFiles = useFilePicker();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const change = useApiMutation({
    mutationFn: (file: LocalFile | null) => (file ? uploadPicture(file) : deletePicture()),
    onSuccess: (_result, file) => file && deleteLocalFile(adapters, file),
  });

  const pickPicture = async (source: FileSource) => {
    const [file] = await pickFiles(source);
    if (file) change.mutate(file);
  };

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={change.isPending}
        onPress={() => setIsSheetOpen(true)}
      >
        {children}
        <View style={styles.badge}>
          {change.isPending ? (
            <ActivityIndicator size="small" color={palette.primary} />
          ) : (
            <Icon source={Camera} color="primary" size={16} />
          )}
        </View>
      </Touchable>
      <ActionSheet
        title={label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          { label: t('files:sources.camera'), icon: Camera, onPress: () => pickPicture('camera') },
          { label: t('files:sources.photos'), icon: Image, onPress: () => pickPicture('photos') },
          hasPicture && {
            label: t('remove'),
            icon: Trash,
            isDestructive: true,
            onPress: () => change.mutate(null),
          },
        ]}
      />
    </>
  );
};

const useStyles = createStylesHook(palette => ({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));

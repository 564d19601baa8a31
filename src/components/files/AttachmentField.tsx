import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Chip, Column, Field, IconButton, ListRow, ProgressBar, Row } from '@/components/ui';
import type { AttachmentControls } from '@/hooks/files/useAttachments';
import { useFilePicker, type FileSource } from '@/hooks/files/useFilePicker';
import type { Attachment } from '@/services/attachmentUploads';

import { FileIcon } from './FileIcon';
import { describeFile } from './FileList';

const SOURCE_ICONS = { camera: Camera, photos: Images, videos: Film, documents: Paperclip };

interface AttachmentRowProps {
  attachment: Attachment;
  controls: AttachmentControls;
}

const AttachmentRow = ({ attachment, controls }: AttachmentRowProps) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const { id, file } = attachment;
  const openFile =
    attachment.status === 'uploaded'
      ? () => navigation.navigate('FileViewer', { files: [attachment.file] })
      : undefined;
  const progress = attachment.status === 'uploading' ? attachment.progress : null;
  const progressText =
    progress === null ? null : t('uploading', { percent: Math.round(progress * 100) });
  const failureText = attachment.status === 'failed' ? attachment.message : null;

  return (
    <Column gap="none">
      <ListRow
        title={file.name}
        titleColor={failureText ? 'red' : 'text'}
        subtitle={failureText ?? progressText ?? describeFile(file)}
        leading={<FileIcon file={file} />}
        onPress={openFile}
        actions={
          <Row gap="none">
            {!!failureText && (
              <IconButton
                icon={RefreshCw}
                label={t('retryFile', { name: file.name })}
                color="primary"
                onPress={() => controls.retryAttachment(id)}
              />
            )}
            <IconButton
              icon={X}
              label={t('removeFile', { name: file.name })}
              color="mutedText"
              onPress={() => controls.removeAttachment(id)}
            />
          </Row>
        }
      />
      {!!progressText && (
        <ProgressBar label={progressText} segments={[{ fraction: progress ?? 0, tone: 'cyan' }]} />
      )}
    </Column>
  );
};

interface AttachmentFieldProps {
  label: string;
  /** From `useAttachments`. */
  controls: AttachmentControls;
  sources?: FileSource[];
  mimes?: string[];
  isMultiple?: boolean;
  error?: string;
}

export const AttachmentField = (props: AttachmentFieldProps) => {
  const { label, controls, sources = ['camera', 'photos', 'documents'], error } = props;
  const { mimes, isMultiple = true } = props;
  const { t } = useTranslation('files');
  const pickFiles = useFilePicker();

  return (
    <Field label={label} error={error}>
      {controls.attachments.map(attachment => (
        <AttachmentRow key={attachment.id} attachment={attachment} controls={controls} />
      ))}
      <Row gap="sm" wrap>
        {sources.map(source => (
          <Chip
            key={source}
            icon={SOURCE_ICONS[source]}
            label={t(`sources.${source}`)}
            onPress={async () => controls.addFiles(await pickFiles(source, { isMultiple, mimes }))}
          />
        ))}
      </Row>
    </Field>
  );
};

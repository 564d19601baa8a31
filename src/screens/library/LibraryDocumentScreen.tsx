import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { ReadingSizeButton } from '@/components/content/ReadingSizeButton';
import { FilePreview } from '@/components/files/FilePreview';
import { DocumentMenu } from '@/components/library/DocumentMenu';
import { RichTextView } from '@/components/richText/RichTextView';
import {
  Card,
  Column,
  Divider,
  IconButton,
  QueryScreen,
  RefreshFailedBanner,
  Screen,
  ScrollContent,
  Text,
} from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { useDownloadedFile } from '@/hooks/files/useDownloadedFile';
import { useOfflineDocument } from '@/hooks/library/useLibraryQueries';
import type { ScreenProps } from '@/routes';
import type { FileRef } from '@/services/api/generated/types.gen';
import { READING_FONT_SIZES, useReadingSize } from '@/store/readingSize';
import { joinDetails } from '@/utils/text';

const SharePdfButton = ({ file }: { file: FileRef }) => {
  const { t } = useTranslation();
  const { fileStore } = useAdapters();
  const localFile = useDownloadedFile(file).query.data?.localFile;

  return (
    localFile && (
      <IconButton icon={Share} label={t('share')} onPress={() => fileStore.shareFile(localFile)} />
    )
  );
};

export const LibraryDocumentScreen = ({ route }: ScreenProps<'LibraryDocument'>) => {
  const { t } = useTranslation('library');
  const { formatDate } = useDateFormatter();
  const canManage = useMembership().hasPermission('manageLibrary');
  const fontSize = READING_FONT_SIZES[useReadingSize().size];
  const { query, localImageUris } = useOfflineDocument(route.params.documentId);

  return (
    <QueryScreen query={query} title={t('title')}>
      {document => {
        const { title, category, file, content } = document;
        const updatedText = t('updated', { date: formatDate(document.updatedAt) });
        return (
          <Screen
            title={file ? title : category}
            subtitle={file && joinDetails(category, updatedText)}
            actions={
              <>
                {file ? <SharePdfButton file={file} /> : <ReadingSizeButton />}
                {canManage && <DocumentMenu document={document} />}
              </>
            }
          >
            {!!query.error && <RefreshFailedBanner isFullWidth query={query} />}
            {file ? (
              <FilePreview key={file.id} file={file} />
            ) : (
              <ScrollContent onRefresh={query.refetch}>
                <Card>
                  <Column gap="xs">
                    <Text role="heading" variant="title">
                      {title}
                    </Text>
                    <Text variant="secondary">{updatedText}</Text>
                  </Column>
                  <Divider />
                  {content ? (
                    <RichTextView
                      content={content}
                      fontSize={fontSize}
                      localImageUris={localImageUris}
                    />
                  ) : (
                    <Text color="mutedText">{t('fileMissing')}</Text>
                  )}
                </Card>
              </ScrollContent>
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
};

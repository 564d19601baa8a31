import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from '@/components/library/DocumentRow';
import { EmptyState, IconButton, PaginatedList, Screen } from '@/components/ui';
import { useSavedDocuments, useSavedDocumentsQuery } from '@/hooks/library/useLibraryQueries';
import type { ScreenProps } from '@/routes';

export const LibrarySavedScreen = ({ navigation }: ScreenProps<'LibrarySaved'>) => {
  const { t } = useTranslation('library');
  const { removeDocument } = useSavedDocuments();
  const query = useSavedDocumentsQuery();

  const removeFromPhone = async (documentId: string) => {
    await removeDocument(documentId);
    await query.refetch();
  };

  return (
    <Screen title={t('saved.title')} subtitle={t('saved.subtitle')}>
      <PaginatedList
        query={{ ...query, items: query.data ?? [] }}
        isGrouped
        getKey={document => document.id}
        emptyState={
          <EmptyState
            icon={CloudDownload}
            accentIcons={[WifiOff, BookOpenText]}
            title={t('saved.emptyTitle')}
            message={t('saved.emptyMessage')}
          />
        }
        renderItem={document => (
          <DocumentRow
            document={{ ...document, sizeBytes: document.file?.sizeBytes }}
            isCategoryShown
            onPress={() => navigation.navigate('LibraryDocument', { documentId: document.id })}
            action={
              <IconButton
                icon={X}
                label={t('saved.remove', { name: document.title })}
                color="mutedText"
                onPress={() => removeFromPhone(document.id)}
              />
            }
          />
        )}
      />
    </Screen>
  );
};

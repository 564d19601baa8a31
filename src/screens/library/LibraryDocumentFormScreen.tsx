import { useTranslation } from 'react-i18next';

import { DocumentEditor } from '@/components/library/DocumentEditor';
import { QueryScreen } from '@/components/ui';
import { useLibraryDocumentQuery } from '@/hooks/library/useLibraryQueries';
import type { ScreenProps } from '@/routes';

const SavedDocumentEditor = ({ documentId }: { documentId: string }) => {
  const { t } = useTranslation('library');

  return (
    <QueryScreen query={useLibraryDocumentQuery(documentId)} variant="modal" title={t('editTitle')}>
      {document => (
        <DocumentEditor document={document} kind={document.kind} categoryId={document.categoryId} />
      )}
    </QueryScreen>
  );
};

export const LibraryDocumentFormScreen = ({
  route: { params },
}: ScreenProps<'LibraryDocumentForm'>) =>
  'documentId' in params ? (
    <SavedDocumentEditor documentId={params.documentId} />
  ) : (
    <DocumentEditor kind={params.kind} categoryId={params.categoryId} />
  );

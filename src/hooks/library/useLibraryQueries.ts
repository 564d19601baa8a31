import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { PERSISTED, useApiQuery, usePagedQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { getRefusal } from '@/services/api/errors';
import {
  getLibraryDocumentOptions,
  listLibraryCategoriesOptions,
  listLibraryDocumentsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { createSavedDocuments } from '@/services/savedDocuments';

const LOCAL_QUERY_OPTIONS = { networkMode: 'always', staleTime: 0 } as const;

export const useLibraryCategoriesQuery = () => {
  const { orgId } = useMembership();
  return useApiQuery({ ...listLibraryCategoriesOptions({ path: { orgId } }), ...PERSISTED });
};

export const useLibraryDocumentsQuery = (categoryId: string | undefined, search: string) => {
  const { orgId } = useMembership();
  return usePagedQuery({
    ...listLibraryDocumentsInfiniteOptions({ path: { orgId }, query: { categoryId, search } }),
    ...(!search && PERSISTED),
  });
};

export const useSavedDocuments = () => {
  const adapters = useAdapters();
  const { userId, orgId } = useMembership();
  return useMemo(() => createSavedDocuments(adapters, userId, orgId), [adapters, userId, orgId]);
};

export const useSavedDocumentsQuery = () => {
  const { listDocuments } = useSavedDocuments();
  return useApiQuery(
    queryOptions({ queryKey: ['savedDocuments'], queryFn: listDocuments, ...LOCAL_QUERY_OPTIONS })
  );
};

export const useLibraryDocumentQuery = (documentId: string) => {
  const { orgId } = useMembership();
  return useApiQuery(getLibraryDocumentOptions({ path: { orgId, documentId } }));
};

/** Shows the phone's copy until the server answers, and keeps that copy up to date. */
export const useOfflineDocument = (documentId: string) => {
  const { crashReporter } = useAdapters();
  const { readDocument, saveDocument, removeDocument } = useSavedDocuments();
  const serverQuery = useLibraryDocumentQuery(documentId);
  const savedCopy = useQuery({
    queryKey: ['savedDocument', documentId],
    queryFn: () => readDocument(documentId),
    gcTime: 0,
    ...LOCAL_QUERY_OPTIONS,
  }).data;
  const { data: serverDocument } = serverQuery;
  const isGone = getRefusal(serverQuery.error)?.status === 404;

  useEffect(() => {
    const update = isGone
      ? removeDocument(documentId)
      : serverDocument && saveDocument(serverDocument);
    update?.catch(crashReporter.recordError);
  }, [crashReporter, documentId, isGone, removeDocument, saveDocument, serverDocument]);

  return {
    query: { ...serverQuery, data: serverDocument ?? savedCopy?.document },
    localImageUris: savedCopy?.imageUris,
  };
};

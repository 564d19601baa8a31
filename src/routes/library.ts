export type LibraryRouteParams = {
  Library: undefined;
  LibrarySaved: undefined;
  LibraryCategory: { categoryId: string };
  LibraryCategoryForm: { categoryId?: string };
  LibraryDocument: { documentId: string };
  LibraryDocumentForm: { documentId: string } | { kind: 'pdf' | 'article'; categoryId?: string };
};

from enum import StrEnum


class LibraryErrorCode(StrEnum):
    LIBRARY_CATEGORY_NAME_TAKEN = "library_category_name_taken"
    LIBRARY_CATEGORY_NOT_EMPTY = "library_category_not_empty"
    LIBRARY_CATEGORY_GONE = "library_category_gone"
    LIBRARY_TOO_MANY_CATEGORIES = "library_too_many_categories"
    LIBRARY_PDF_REQUIRED = "library_pdf_required"
    LIBRARY_BODY_REQUIRED = "library_body_required"
    LIBRARY_DOCUMENT_CHANGED = "library_document_changed"

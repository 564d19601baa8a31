from enum import StrEnum


class PortalErrorCode(StrEnum):
    PORTAL_FULL = "portal_full"
    PORTAL_TOO_MANY_SECTIONS = "portal_too_many_sections"
    PORTAL_TOO_MANY_LINKS = "portal_too_many_links"
    PORTAL_INVALID_APP_LINK = "portal_invalid_app_link"
    PORTAL_MEDIA_REQUIRED = "portal_media_required"
    PORTAL_UNSUPPORTED_MEDIA = "portal_unsupported_media"
    PORTAL_IMAGE_REQUIRED = "portal_image_required"
    PORTAL_DATES_REVERSED = "portal_dates_reversed"
    PORTAL_SECTION_GONE = "portal_section_gone"
    PORTAL_HOMEROOM_GONE = "portal_homeroom_gone"

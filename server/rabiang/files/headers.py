from urllib.parse import quote

INLINE_MIMES = frozenset(
    {
        "application/pdf",
        "audio/aac",
        "audio/mp4",
        "audio/mpeg",
        "audio/ogg",
        "audio/wav",
        "audio/x-m4a",
        "audio/x-wav",
        "image/avif",
        "image/gif",
        "image/jpeg",
        "image/png",
        "image/webp",
        "video/mp4",
        "video/quicktime",
        "video/webm",
    }
)
BINARY_MIME = "application/octet-stream"


def build_download_headers(file_name: str, mime: str) -> dict[str, str]:
    disposition = "inline" if mime in INLINE_MIMES else "attachment"
    return {
        "Content-Disposition": f"{disposition}; filename*=UTF-8''{quote(file_name, safe='')}",
        "X-Content-Type-Options": "nosniff",
    }

import os
import secrets
from pathlib import Path

from rabiang.core.settings import Settings

REPOSITORY_ROOT = Path(__file__).parents[2]
DATA_DIRECTORY = REPOSITORY_ROOT / "var"


def load_secret_key() -> str:
    """Generate a key once for each checkout, so that sessions survive a restart."""
    path = DATA_DIRECTORY / "secret_key"
    if not path.exists():
        DATA_DIRECTORY.mkdir(exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return path.read_text()


def load_development_settings() -> Settings:
    defaults = {
        "DATABASE_URL": "postgresql:///rabiang",
        "REDIS_URL": "redis://localhost",
        "SECRET_KEY": load_secret_key(),
        "PUBLIC_URL": "http://localhost:8000",
        "STORAGE_DIRECTORY": str(DATA_DIRECTORY / "files"),
        "CORS_ORIGINS": '["*"]',
        "SMTP_HOST": "localhost",
        "MAIL_FROM": "Rabiang <no-reply@example.com>",
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)
    return Settings()

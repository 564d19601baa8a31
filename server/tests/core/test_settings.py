import pytest
from pydantic import ValidationError

from tests.support.adapters import create_test_settings


@pytest.mark.parametrize(
    "secret_key", ["", "short", "a" * 64, "change-me-0123456789-abcdefghijklmnop"]
)
def test_weak_secret_key_is_refused(secret_key, tmp_path):
    with pytest.raises(ValidationError, match="SECRET_KEY"):
        create_test_settings("postgresql://localhost/unused", tmp_path, secret_key=secret_key)

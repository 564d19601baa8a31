import pytest

from rabiang.core.links import normalise_web_link


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("  example.com/a ", "https://example.com/a"),
        ("example.com:8443", "https://example.com:8443/"),
        ("HTTP://Example.com", "http://example.com/"),
        ("โรงเรียน.ไทย/ก", "https://xn--72c0b0acb2i5cn.xn--o3cw4h/%E0%B8%81"),
    ],
)
def test_typed_address_is_normalised(typed, expected):
    assert normalise_web_link(typed) == expected


@pytest.mark.parametrize(
    "typed",
    ["javascript:alert(1)", "data:text/html,x", "file:///x", "intent://x", "page 12", "a@b.co"],
)
def test_address_that_is_not_http_is_refused(typed):
    with pytest.raises(ValueError, match="http"):
        normalise_web_link(typed)

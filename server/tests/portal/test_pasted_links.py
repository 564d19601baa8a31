import pytest

from rabiang.portal.addresses import iterate_pasted_links


def read_links(text):
    return [(link.title, link.url) for link in iterate_pasted_links(text)]


@pytest.mark.parametrize(
    "line",
    [
        "ตาราง ม.2/1 https://example.com/a",
        "1. ตาราง ม.2/1: example.com/a",
        "- ตาราง ม.2/1https://example.com/a.",
        "example.com/a\tตาราง ม.2/1",
        "ตาราง ม.2/1,example.com/a",
        "[ตาราง ม.2/1](https://example.com/a)",
    ],
)
def test_title_is_the_text_beside_the_address(line):
    assert read_links(line) == [("ตาราง ม.2/1", "https://example.com/a")]


def test_host_is_the_title_of_a_bare_address():
    assert read_links(" www.example.com ") == [("example.com", "https://www.example.com/")]


def test_line_with_two_addresses_gives_two_links():
    assert read_links("A https://a.example B https://b.example") == [
        ("A", "https://a.example/"),
        ("B", "https://b.example/"),
    ]


@pytest.mark.parametrize(
    "line", ["ลิงก์สำคัญ", "javascript:alert(1)", "file:///a.pdf", "a@example.com"]
)
def test_line_without_a_web_address_is_kept_as_invalid(line):
    assert read_links(line) == [(line, None)]

import pytest

from rabiang.portal.addresses import iterate_pasted_links


def read_links(text):
    return [(link.title, link.url) for link in iterate_pasted_links(text)]


@pytest.mark.parametrize(
    "line",
    [
        "ตาราง ม.2/1 https://example.com/a",
        "1. ตาราง ม.2/1: example.com/a",
        "1.ตาราง ม.2/1 example.com/a",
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


def test_full_stop_after_a_bare_domain_is_not_part_of_it():
    assert read_links("ห้องสมุด lib.example.com.") == [("ห้องสมุด", "https://lib.example.com/")]


@pytest.mark.parametrize(("text", "title"), [("1.SGS", "SGS"), ("คู่มือ.pdf", "คู่มือ.pdf")])
def test_numbered_title_or_file_name_is_not_a_domain(text, title):
    assert read_links(f"{text} example.com/a") == [(title, "https://example.com/a")]


def test_domain_may_start_with_a_number():
    assert read_links("1.example.com") == [("1.example.com", "https://1.example.com/")]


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

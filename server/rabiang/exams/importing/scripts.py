"""Superscripts and subscripts as plain text, so that x² does not become x2."""

SUPERSCRIPTS = dict(zip("0123456789+-−=()no ", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿ° ", strict=True))
SUBSCRIPTS = dict(zip("0123456789+-−=() ", "₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ ", strict=True))


def format_script(text: str, characters: dict[str, str], operator: str) -> str:
    if all(character in characters for character in text):
        return "".join(characters[character] for character in text)
    return f"{operator}({text})"


def format_superscript(text: str) -> str:
    return format_script(text, SUPERSCRIPTS, "^")


def format_subscript(text: str) -> str:
    return format_script(text, SUBSCRIPTS, "_")

"""The list of domain packages, and the lookup of their conventionally named modules."""

from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

# Import order, lowest first: a domain imports only the domains before it.
DOMAIN_NAMES = (
    "accounts",
    "organisations",
    "files",
    "notifications",
    "schools",
    "profiles",
    "administration",
    "classes",
    "rich_text",
    "content",
    "assignments",
    "exams",
    "gradebook",
    "reports",
    "moderation",
    "chat",
    "meetings",
    "portal",
    "library",
    "discover",
    "check_in",
    "tasks",
    "forms",
    "cards",
    "integrations",
    "classwork",
    "lesson_suggestions",
    "approvals",
    "rollover",
    "account_deletion",
    "home",
)


def import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `rabiang.<domain>.<module_name>` for each domain that has that module."""
    module_paths = [f"rabiang.{domain_name}.{module_name}" for domain_name in DOMAIN_NAMES]
    return [import_module(path) for path in module_paths if find_spec(path)]

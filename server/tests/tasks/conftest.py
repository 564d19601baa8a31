from tests.support.company import colleague, manager, member, owner

__all__ = ["colleague", "manager", "member", "owner"]

"""The one table of what each role may do. Rules about single records are in each `access.py`."""

from enum import StrEnum

from rabiang.organisations.models import OrganisationType, Role


class Permission(StrEnum):
    MANAGE_ORGANISATION = "manageOrganisation"
    APPROVE_JOINERS = "approveJoiners"
    MODERATE = "moderate"
    MANAGE_PORTAL = "managePortal"
    MANAGE_LIBRARY = "manageLibrary"
    ASSIGN_TASKS = "assignTasks"
    APPROVE_ANY_TASK = "approveAnyTask"
    CREATE_FORMS = "createForms"
    VIEW_ATTENDANCE = "viewAttendance"
    VIEW_ALL_ATTENDANCE = "viewAllAttendance"
    TEACH = "teach"
    MANAGE_ALL_CLASSES = "manageAllClasses"
    PUBLISH_CONTENT = "publishContent"


SCHOOL_ONLY_PERMISSIONS = frozenset(
    {Permission.TEACH, Permission.MANAGE_ALL_CLASSES, Permission.PUBLISH_CONTENT}
)
SUPERVISOR_PERMISSIONS = frozenset(
    {Permission.ASSIGN_TASKS, Permission.CREATE_FORMS, Permission.VIEW_ATTENDANCE}
)

PERMISSIONS_BY_ROLE: dict[Role, frozenset[Permission]] = {
    Role.MEMBER: frozenset(),
    Role.STUDENT: frozenset(),
    Role.EDITOR: frozenset({Permission.MANAGE_LIBRARY, Permission.PUBLISH_CONTENT}),
    Role.MANAGER: SUPERVISOR_PERMISSIONS
    | {Permission.APPROVE_ANY_TASK, Permission.VIEW_ALL_ATTENDANCE},
    Role.TEACHER: SUPERVISOR_PERMISSIONS | {Permission.TEACH, Permission.APPROVE_JOINERS},
    Role.ADMIN: frozenset(Permission),
}


def list_roles_with(permission: Permission) -> list[Role]:
    return [role for role, permissions in PERMISSIONS_BY_ROLE.items() if permission in permissions]


def get_permissions(role: Role, org_type: OrganisationType) -> frozenset[Permission]:
    permissions = PERMISSIONS_BY_ROLE[role]
    if org_type is OrganisationType.SCHOOL:
        return permissions
    return permissions - SCHOOL_ONLY_PERMISSIONS

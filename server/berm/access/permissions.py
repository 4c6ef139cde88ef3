"""Which roles hold which permission. The app imports a generated copy of this table."""

from enum import StrEnum


class Role(StrEnum):
    ADMIN = "admin"
    MANAGER = "manager"
    INSPECTOR = "inspector"
    PLANNER = "planner"
    FIELD = "field"
    VIEWER = "viewer"


class Permission(StrEnum):
    VIEW_DASHBOARD = "view_dashboard"
    EXPORT_REPORTS = "export_reports"
    VIEW_REPORTS_TAB = "view_reports_tab"
    # Without it, the Reports tab lists only reports assigned to or created by the user.
    LIST_ALL_REPORTS = "list_all_reports"
    VIEW_PROJECTS_TAB = "view_projects_tab"
    # Create a report, comment, add a photo, be an assignee.
    CONTRIBUTE = "contribute"
    # Without it, a contributor edits only their own reports, while they are new.
    EDIT_ANY_REPORT = "edit_any_report"
    SCHEDULE_REPORTS = "schedule_reports"
    VIEW_WEEK_PLAN = "view_week_plan"
    # Without it, a contributor removes only their own photos.
    REMOVE_ANY_PHOTO = "remove_any_photo"
    MANAGE_PROJECTS = "manage_projects"
    IMPORT_REPORTS = "import_reports"
    VIEW_TEAM = "view_team"
    MANAGE_TEAM = "manage_team"
    MANAGE_ORGANISATION = "manage_organisation"


ADMIN_ROLES = (Role.ADMIN,)
MANAGEMENT_ROLES = (*ADMIN_ROLES, Role.MANAGER)
TRIAGE_ROLES = (*MANAGEMENT_ROLES, Role.INSPECTOR, Role.PLANNER)
CONTRIBUTOR_ROLES = (*TRIAGE_ROLES, Role.FIELD)

ROLES_BY_PERMISSION: dict[Permission, tuple[Role, ...]] = {
    Permission.VIEW_DASHBOARD: (*MANAGEMENT_ROLES, Role.VIEWER),
    Permission.EXPORT_REPORTS: (*MANAGEMENT_ROLES, Role.VIEWER),
    Permission.VIEW_REPORTS_TAB: CONTRIBUTOR_ROLES,
    Permission.LIST_ALL_REPORTS: (*TRIAGE_ROLES, Role.VIEWER),
    Permission.VIEW_PROJECTS_TAB: TRIAGE_ROLES,
    Permission.CONTRIBUTE: CONTRIBUTOR_ROLES,
    Permission.EDIT_ANY_REPORT: TRIAGE_ROLES,
    Permission.SCHEDULE_REPORTS: TRIAGE_ROLES,
    Permission.VIEW_WEEK_PLAN: (*MANAGEMENT_ROLES, Role.PLANNER),
    Permission.REMOVE_ANY_PHOTO: MANAGEMENT_ROLES,
    Permission.MANAGE_PROJECTS: MANAGEMENT_ROLES,
    Permission.IMPORT_REPORTS: MANAGEMENT_ROLES,
    Permission.VIEW_TEAM: MANAGEMENT_ROLES,
    Permission.MANAGE_TEAM: ADMIN_ROLES,
    Permission.MANAGE_ORGANISATION: ADMIN_ROLES,
}


def has_permission(role: Role, permission: Permission) -> bool:
    return role in ROLES_BY_PERMISSION[permission]

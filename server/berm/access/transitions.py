"""The report lifecycle. The app imports a generated copy of this table."""

from dataclasses import dataclass

from berm.access.permissions import ADMIN_ROLES, MANAGEMENT_ROLES, TRIAGE_ROLES, Role
from berm.reports.enums import ReportStatus as Status


@dataclass(frozen=True)
class TransitionRule:
    roles: tuple[Role, ...]
    # Roles that may make the transition only on a report assigned to them.
    assignee_roles: tuple[Role, ...] = ()
    requires_note: bool = False


TRANSITION_RULES: dict[tuple[Status, Status], TransitionRule] = {
    (Status.NEW, Status.INSPECTED): TransitionRule(TRIAGE_ROLES),
    (Status.NEW, Status.REJECTED): TransitionRule(TRIAGE_ROLES),
    (Status.INSPECTED, Status.PLANNED): TransitionRule(TRIAGE_ROLES),
    (Status.PLANNED, Status.IN_PROGRESS): TransitionRule(TRIAGE_ROLES, (Role.FIELD,)),
    (Status.IN_PROGRESS, Status.COMPLETED): TransitionRule(TRIAGE_ROLES, (Role.FIELD,)),
    (Status.COMPLETED, Status.CLOSED): TransitionRule((*MANAGEMENT_ROLES, Role.INSPECTOR)),
    (Status.COMPLETED, Status.IN_PROGRESS): TransitionRule(
        TRIAGE_ROLES, (Role.FIELD,), requires_note=True
    ),
    (Status.CLOSED, Status.NEW): TransitionRule(ADMIN_ROLES),
    (Status.REJECTED, Status.NEW): TransitionRule(ADMIN_ROLES),
}

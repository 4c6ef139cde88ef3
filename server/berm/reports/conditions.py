"""SQL conditions on reports that several domains share."""

from datetime import date

from sqlalchemy import ColumnElement

from berm.reports.enums import UNFINISHED_STATUSES
from berm.reports.models import Report


def is_overdue(today: date) -> ColumnElement[bool]:
    return (Report.due_date < today) & Report.status.in_(UNFINISHED_STATUSES)

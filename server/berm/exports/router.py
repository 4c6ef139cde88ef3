from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Depends, Query, Response
from fastapi.concurrency import run_in_threadpool

from berm.access.dependencies import require_permission
from berm.access.permissions import Permission
from berm.context import Session
from berm.exports.columns import localise_rows
from berm.exports.queries import build_conditions, count_reports, fetch_rows
from berm.exports.schemas import (
    ExportCount,
    ExportDocument,
    ExportFilters,
    ExportFormat,
    ExportQuery,
)
from berm.exports.writers import write_csv, write_geojson, write_xlsx
from berm.members.models import User
from berm.organisations.models import Organisation

router = APIRouter(prefix="/exports", tags=["exports"])

Exporter = Annotated[User, Depends(require_permission(Permission.EXPORT_REPORTS))]

WRITERS = {
    ExportFormat.CSV: write_csv,
    ExportFormat.XLSX: write_xlsx,
    ExportFormat.GEOJSON: write_geojson,
}
MEDIA_TYPES = {
    ExportFormat.CSV: "text/csv",
    ExportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    ExportFormat.GEOJSON: "application/geo+json",
}


@router.get("/count")
async def count_export(
    session: Session, user: Exporter, filters: Annotated[ExportFilters, Query()]
) -> ExportCount:
    organisation = await session.get_one(Organisation, user.org_id)
    conditions = await build_conditions(session, organisation, filters)
    return ExportCount(report_count=await count_reports(session, conditions))


@router.get(
    "",
    response_model=ExportDocument,
    responses={200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}},
)
async def export_reports(
    session: Session, user: Exporter, query: Annotated[ExportQuery, Query()]
) -> ExportDocument | Response:
    organisation = await session.get_one(Organisation, user.org_id)
    rows = await fetch_rows(session, organisation, query)
    if query.format is ExportFormat.JSON:
        return ExportDocument.model_validate({"items": rows})

    localised_rows = localise_rows(rows, query.language, ZoneInfo(organisation.time_zone))
    return Response(
        await run_in_threadpool(WRITERS[query.format], localised_rows, query),
        media_type=MEDIA_TYPES[query.format],
        headers={"Content-Disposition": f'attachment; filename="reports.{query.format}"'},
    )

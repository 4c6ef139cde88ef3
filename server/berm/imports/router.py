from functools import partial
from typing import Annotated

from fastapi import APIRouter, Depends, Form, UploadFile
from pydantic import Json

from berm.access.dependencies import require_permission
from berm.access.permissions import Permission
from berm.body_limits import MULTIPART_OVERHEAD_BYTES
from berm.context import Now, Session
from berm.errors import ApiError, ErrorCode
from berm.imports.analysis import analyse_file
from berm.imports.isolation import run_isolated
from berm.imports.schemas import ImportAnalysis, ImportOptions, ImportPreview, ImportResult
from berm.imports.service import build_preview, commit_import
from berm.limits import IMPORT_MAX_BYTES
from berm.members.models import User

router = APIRouter(
    prefix="/imports", tags=["imports"], max_body_size=IMPORT_MAX_BYTES + MULTIPART_OVERHEAD_BYTES
)


async def read_upload(file: UploadFile) -> bytes:
    content = await file.read(IMPORT_MAX_BYTES + 1)
    if len(content) > IMPORT_MAX_BYTES:
        raise ApiError(ErrorCode.IMPORT_TOO_LARGE, f"The file has over {IMPORT_MAX_BYTES} bytes")
    return content


Importer = Annotated[User, Depends(require_permission(Permission.IMPORT_REPORTS))]
FileContent = Annotated[bytes, Depends(read_upload)]
Options = Annotated[Json[ImportOptions], Form()]


@router.post("/analysis")
async def analyse_import(
    session: Session,
    _user: Importer,
    content: FileContent,
    sheet_name: Annotated[str | None, Form(alias="sheetName")] = None,
) -> ImportAnalysis:
    # Returns the connection to the pool while the file is parsed.
    await session.commit()
    return await run_isolated(partial(analyse_file, content, sheet_name))


@router.post("/preview")
async def preview_import(
    session: Session, user: Importer, now: Now, content: FileContent, options: Options
) -> ImportPreview:
    return await build_preview(session, user, content, options, now)


@router.post("")
async def import_reports(
    session: Session, user: Importer, now: Now, content: FileContent, options: Options
) -> ImportResult:
    return await commit_import(session, user, content, options, now)

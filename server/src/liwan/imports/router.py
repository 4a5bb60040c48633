import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

from fastapi import Query, Response

from liwan.companies.access import STAFF_ROLES, Staff, require_permission
from liwan.companies.uploads import Upload, UploadRule, require_upload
from liwan.core.context import CompanyContext
from liwan.core.routing import create_router
from liwan.documents.reports import EXPORT_RESPONSES, build_file_response, export_report
from liwan.imports import exports, service
from liwan.imports.schemas import MAX_FILE_BYTES, ImportForm, ImportKind, ImportResult
from liwan.imports.tables import read_table
from liwan.imports.templates import build_template
from liwan.jobs.schemas import AcceptedJob

import_router = create_router("/imports", "Import")
export_router = create_router("/exports", "Export")
ROUTERS = [import_router, export_router]

# One file at a time bounds the memory of reading.
READ_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="import-read")
UPLOAD_RULE = UploadRule(
    STAFF_ROLES,
    form_type=ImportForm,
    max_file_bytes=MAX_FILE_BYTES,
    check_form=service.check_import_permission,
)


@import_router.post(
    "", responses={202: {"model": AcceptedJob}}, openapi_extra=UPLOAD_RULE.describe_body()
)
async def create_import(
    upload: Annotated[Upload[ImportForm], require_upload(UPLOAD_RULE)], response: Response
) -> ImportResult | AcceptedJob:
    """Check or import a file. A long one answers 202, and its job yields the result."""
    table = await asyncio.get_running_loop().run_in_executor(
        READ_EXECUTOR, read_table, upload.file.path, upload.form.kind
    )
    result = await service.start_import(await upload.open_context(), upload.form, table)
    if isinstance(result, AcceptedJob):
        response.status_code = 202
    return result


@import_router.get("/template", response_class=Response, responses={200: EXPORT_RESPONSES[200]})
async def get_import_template(context: Staff, kind: ImportKind) -> Response:
    return build_file_response(await build_template(context, kind))


@export_router.get("/units", response_class=Response, responses=EXPORT_RESPONSES)
async def export_units(
    context: Annotated[CompanyContext, require_permission("properties", "view")],
    query: Annotated[exports.UnitExportQuery, Query()],
) -> Response:
    return await export_report(context, exports.UNIT_EXPORT, query)


@export_router.get("/contracts", response_class=Response, responses=EXPORT_RESPONSES)
async def export_contracts(
    context: Annotated[CompanyContext, require_permission("contracts", "view")],
    query: Annotated[exports.ContractExportQuery, Query()],
) -> Response:
    return await export_report(context, exports.CONTRACT_EXPORT, query)


@export_router.get("/cheques", response_class=Response, responses=EXPORT_RESPONSES)
async def export_cheques(
    context: Annotated[CompanyContext, require_permission("cheques", "view")],
    query: Annotated[exports.ChequeExportQuery, Query()],
) -> Response:
    return await export_report(context, exports.CHEQUE_EXPORT, query)

import hashlib
import uuid

from sqlalchemy import select

from dev.server.demo.drawings import draw_room, encode_image
from liwan.attachments.inspection import inspect_file
from liwan.attachments.models import ParentType
from liwan.attachments.schemas import AttachmentForm
from liwan.attachments.service import create_attachment
from liwan.companies.uploads import get_incoming_directory
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.multipart import ReceivedFile
from liwan.maintenance.models import ServiceRequest

PHOTOS = {f"IMG_{2041 + i}.jpg": encode_image(draw_room(i), "JPEG") for i in range(5)}
REPORT = {"Handover report.pdf": encode_image(draw_room(0), "PDF")}


async def add_batch(
    context: CompanyContext,
    parent: tuple[ParentType, uuid.UUID],
    description: str,
    contents_by_name: dict[str, bytes],
) -> None:
    form = AttachmentForm(
        batch_id=uuid.uuid4(),
        parent_type=parent[0],
        parent_id=parent[1],
        description=description,
        is_shared=parent[0] == "request",
    )
    path = get_incoming_directory(context.runtime.settings) / uuid.uuid4().hex
    path.parent.mkdir(parents=True, exist_ok=True)
    for name, content in contents_by_name.items():
        path.write_bytes(content)
        file = ReceivedFile(path, name, len(content), hashlib.sha256(content).digest())
        # The worker removes the markers that a request would remove after its commit.
        await create_attachment(context, form, file, await inspect_file(path), lambda task: None)


async def add_demo_data(context: CompanyContext) -> None:
    leases = await context.session.execute(
        select(Contract.id, Contract.unit_id)
        .where(Contract.status == "active", Contract.unit_id.is_not(None))
        .order_by(Contract.number.desc())
        .limit(2)
    )
    for contract_id, unit_id in leases.all():
        await add_batch(context, ("contract", contract_id), "Move-in inspection", PHOTOS | REPORT)
        await add_batch(context, ("unit", unit_id), "صور الوحدة بعد الصبغ", PHOTOS)

    request_ids = await context.session.scalars(
        select(ServiceRequest.id).where(ServiceRequest.status == "in_progress")
    )
    for request_id in request_ids.all():
        first_photos = dict(list(PHOTOS.items())[:2])
        await add_batch(context, ("request", request_id), "Before the repair", first_photos)

"""Files under `STORAGE_DIRECTORY`, kept consistent with their records.

A file and its record cannot commit together. So a marker is written before either changes, and
removed after the commit. A marker that remains makes `delete_orphaned_files` compare the two.
"""

import time
import uuid
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from sqlalchemy import select

from liwan.attachments.inspection import flush_path
from liwan.attachments.models import Attachment
from liwan.companies.uploads import get_incoming_directory
from liwan.core.runtime import Runtime
from liwan.core.settings import Settings

# No request stays this long between two writes to its file, or between its marker and its commit.
ABANDONED_AGE = timedelta(hours=1)


def get_marker_directory(settings: Settings) -> Path:
    return settings.storage_directory / "attachments" / "pending"


@dataclass(frozen=True)
class StoredFile:
    settings: Settings
    company_id: uuid.UUID
    attachment_id: uuid.UUID

    @property
    def content_path(self) -> Path:
        name = str(self.attachment_id)
        company_directory = self.settings.storage_directory / "attachments" / str(self.company_id)
        return company_directory / name[:2] / name

    @property
    def thumbnail_path(self) -> Path:
        return self.content_path.with_suffix(".thumbnail")

    @property
    def marker_path(self) -> Path:
        return get_marker_directory(self.settings) / f"{self.company_id}_{self.attachment_id}"

    def write_marker(self) -> None:
        self.marker_path.parent.mkdir(parents=True, exist_ok=True)
        self.marker_path.touch()

    def delete_marker(self) -> None:
        self.marker_path.unlink(missing_ok=True)

    def write_files(self, source_path: Path, thumbnail: bytes | None) -> None:
        """Move `source_path` into place. Call `delete_marker` after the record commits."""
        self.write_marker()
        try:
            self.content_path.parent.mkdir(parents=True, exist_ok=True)
            if thumbnail is not None:
                self.thumbnail_path.write_bytes(thumbnail)
            source_path.rename(self.content_path)
            flush_path(self.content_path.parent)
        except OSError:
            self.delete_files()
            raise

    def delete_files(self) -> None:
        self.content_path.unlink(missing_ok=True)
        self.thumbnail_path.unlink(missing_ok=True)
        self.delete_marker()


def is_abandoned(path: Path) -> bool:
    try:
        return time.time() - path.stat().st_mtime > ABANDONED_AGE.total_seconds()
    except FileNotFoundError:
        return False


async def delete_orphaned_files(runtime: Runtime) -> None:
    """Delete what a killed process or a failed commit left behind."""
    for path in filter(is_abandoned, get_incoming_directory(runtime.settings).glob("*")):
        path.unlink(missing_ok=True)

    for path in filter(is_abandoned, get_marker_directory(runtime.settings).glob("*_*")):
        company_id, attachment_id = map(uuid.UUID, path.name.split("_"))
        async with runtime.begin_transaction() as session:
            statement = select(Attachment.id).filter_by(company_id=company_id, id=attachment_id)
            has_record = await session.scalar(statement) is not None
        stored_file = StoredFile(runtime.settings, company_id, attachment_id)
        if has_record:
            stored_file.delete_marker()
        else:
            stored_file.delete_files()

from liwan.core.schemas import Schema


class Dashboard(Schema):
    """A figure is null when the caller cannot view its screen."""

    vacant_unit_count: int | None
    rented_unit_count: int | None
    renewing_unit_count: int | None

from typing import Annotated

from liwan.companies.access import require_permission
from liwan.core.context import CompanyContext

CanView = Annotated[CompanyContext, require_permission("properties", "view")]
CanCreate = Annotated[CompanyContext, require_permission("properties", "create")]
CanEdit = Annotated[CompanyContext, require_permission("properties", "edit")]
CanDelete = Annotated[CompanyContext, require_permission("properties", "delete")]

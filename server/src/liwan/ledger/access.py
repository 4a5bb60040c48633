from typing import Annotated

from liwan.companies.access import require_permission
from liwan.core.context import CompanyContext

CanView = Annotated[CompanyContext, require_permission("accounting", "view")]
CanCreate = Annotated[CompanyContext, require_permission("accounting", "create")]
CanEdit = Annotated[CompanyContext, require_permission("accounting", "edit")]
CanDelete = Annotated[CompanyContext, require_permission("accounting", "delete")]

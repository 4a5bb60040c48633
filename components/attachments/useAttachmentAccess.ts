import { useActiveCompany } from '@/hooks/useActiveCompany';
import { getPermission, type PermissionScreen } from '@/lib/permissions';
import type { AttachmentParent } from '@/store/uploads/uploadsSlice';

type ParentType = AttachmentParent['parentType'];

const SCREEN_BY_PARENT_TYPE: Record<ParentType, PermissionScreen> = {
  contract: 'contracts',
  unit: 'properties',
  building: 'properties',
  party: 'parties',
  cheque: 'cheques',
  journal_entry: 'accounting',
  case: 'cases',
  request: 'requests',
};

export function useAttachmentAccess(parentType: ParentType) {
  const { membership } = useActiveCompany();
  const { canCreate, canEdit } = getPermission(membership, SCREEN_BY_PARENT_TYPE[parentType]);
  const isRequest = parentType === 'request';
  const isCustomer = membership.role === 'customer';

  return {
    canUpload: isCustomer ? isRequest : canCreate || canEdit,
    canShareWithTenant: isRequest && !isCustomer && canEdit,
  };
}

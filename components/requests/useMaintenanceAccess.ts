import { useActiveCompany } from '@/hooks/useActiveCompany';
import { usePermission } from '@/hooks/usePermission';

/** Combines the permission matrix with the customer role and the two member flags. */
export function useMaintenanceAccess() {
  const { role, isSupervisor, isTechnician } = useActiveCompany().membership;
  const requests = usePermission('requests');
  const visits = usePermission('visits');
  const isCustomer = role === 'customer';
  const isRestrictedTechnician = role === 'member' && isTechnician && !isSupervisor;

  return {
    isCustomer,
    isRestrictedTechnician,
    canViewRequests: isCustomer || requests.canView,
    canCreateRequest: isCustomer || requests.canCreate,
    canComment: isCustomer || requests.canEdit,
    canViewVisits: isCustomer || visits.canView,
    canBookVisit: isCustomer || (visits.canCreate && !isRestrictedTechnician),
    canEditVisit: visits.canEdit && !isRestrictedTechnician,
    canSupervise: isSupervisor && visits.canView,
  };
}

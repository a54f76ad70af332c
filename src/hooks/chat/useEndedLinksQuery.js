import { buildFormerClientsQuery, buildFormerTrainersQuery } from '../../services/queries/chat';
import { useAccount } from '../auth/useAccount';
import { usePagedQuery } from '../common/usePagedQuery';

export function useEndedLinksQuery() {
  const { id, role } = useAccount();
  return usePagedQuery(
    role === 'trainer' ? buildFormerClientsQuery(id) : buildFormerTrainersQuery(id),
  );
}

import { useProfile, useQuota } from '../../hooks/useAccount';
import { formatResetTime } from '../../utils/dates';
import { Row } from '../cards';

function describeQuota({ remaining, limit, resetAt }) {
  const count = `${remaining} of ${limit} questions left`;
  return remaining === 0 && resetAt ? `${count}. More ${formatResetTime(resetAt)}` : count;
}

export function AccountRow() {
  const { data: profile } = useProfile();
  const { data: quota } = useQuota();
  return (
    <Row
      icon="person-outline"
      title={profile?.email}
      subtitle={quota ? describeQuota(quota) : 'Signed in'}
    />
  );
}

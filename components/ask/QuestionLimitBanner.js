import { formatResetTime } from '../../utils/dates';
import { Banner } from '../common';

export function QuestionLimitBanner({ resetAt, ...bannerProps }) {
  return (
    <Banner
      role="alert"
      tone="warning"
      icon="hourglass-outline"
      title="Daily question limit reached"
      message={`You can ask again ${formatResetTime(resetAt)}. Search has no limit.`}
      {...bannerProps}
    />
  );
}

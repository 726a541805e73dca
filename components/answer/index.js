export { ExchangeList } from './ExchangeList';
export { FollowUpBar } from './FollowUpBar';

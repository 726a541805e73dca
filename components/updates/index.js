export { ChangeCounts } from './ChangeCounts';
export { UpdateCard } from './UpdateCard';

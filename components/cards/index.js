export { Card } from './Card';
export { Row, RowGroup } from './Row';

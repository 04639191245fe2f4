export { DATE_ORDERS } from '../table/date-order';

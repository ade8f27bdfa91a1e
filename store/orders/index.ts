export { useOrderPagesInfiniteQuery } from './pages';
export {
  selectLastOrder,
  selectOrder,
  selectOrders,
  selectOrdersComplete,
  selectOrdersStatus,
  selectUnpaidOrder,
} from './selectors';
export { ordersReceived } from './slice';
export { loadOrder } from './sync';

export { useOrderPagesInfiniteQuery } from './pages';
export {
  selectAssumedFulfilment,
  selectLastOrder,
  selectOrder,
  selectOrders,
  selectOrdersComplete,
  selectOrdersStatus,
  selectPaidOrders,
  selectUnpaidOrder,
} from './selectors';
export { ordersReceived } from './slice';
export { loadOrder } from './sync';

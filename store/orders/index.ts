export { useOrderPagesInfiniteQuery } from './pages';
export {
  selectAssumedFulfilment,
  selectLastOrder,
  selectOrder,
  selectOrders,
  selectOrdersStatus,
  selectPaidOrders,
  selectUnpaidOrder,
} from './selectors';
export { ordersReceived } from './slice';
export { loadOrder } from './sync';

import type { Feature } from '../../context';
import { expireOrdersJob } from './cancel';
import { forgetOrders } from './forget';
import { orderRoutes } from './routes';
import { statusMailJob } from './statusMail';

export const ordersFeature: Feature = {
  customerRoutes: orderRoutes,
  jobs: [expireOrdersJob, statusMailJob],
  forgetCustomer: forgetOrders,
};

// A browser has its own only on HTTPS and localhost, so not when a phone opens the demo by its address.
export { v4 as randomUUID } from 'uuid';

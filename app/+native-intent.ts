import type { NativeIntent } from 'expo-router';
import { PROCESSOR_RETURN_URL } from '@/services/device/processorReturn';

/** Android also hands the processor's return link to the router. It is no screen, so the app stays where it is. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path }) =>
  PROCESSOR_RETURN_URL && path.startsWith(PROCESSOR_RETURN_URL) ? null : path;

import type { RootState } from '../types';

export const selectOffline = (state: RootState) => state.connection.offline;

export const selectDemo = (state: RootState) => state.connection.demo;

export const selectClockOffset = (state: RootState) => state.connection.clockOffsetMs;

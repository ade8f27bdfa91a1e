import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { Http } from '@/services/api/client';
import { failureOf, type ApiFailure } from '@/services/api/errors';

const baseQuery: BaseQueryFn<AxiosRequestConfig, unknown, ApiFailure> = async (
  request,
  { extra, signal },
) => {
  try {
    const { data } = await (extra as { http: Http }).http.request<unknown>({ ...request, signal });
    return { data };
  } catch (error) {
    return { error: failureOf(error) };
  }
};

/** For reads that need not work offline. Features add theirs with `api.injectEndpoints`. */
export const api = createApi({ baseQuery, endpoints: () => ({}) });

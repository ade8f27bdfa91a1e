import axios, {
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type CreateAxiosDefaults,
  type InternalAxiosRequestConfig,
} from 'axios';
import { t } from '@/constants/translations';
import { SERVER_TIME_HEADER, type Tokens } from '@/domain/wire/auth';
import type { ErrorReply } from '@/domain/wire/common';
import { API_URL } from './address';
import { ApiError, failureOf } from './errors';

export type Http = AxiosInstance;

export interface TokenVault {
  read: () => Promise<Tokens | null>;
  write: (tokens: Tokens | null) => Promise<void>;
}

interface HttpOptions {
  tokens: TokenVault;
  transport?: CreateAxiosDefaults;
  /** The server answered. `serverTime` is its clock, when the reply came quickly enough to set ours by. */
  onAnswer: (serverTime?: number) => void;
  onNoAnswer: () => void;
  onSessionRefused: (accountDeleted: boolean) => void;
}

interface Call extends InternalAxiosRequestConfig {
  sentWith?: Tokens | null;
  sentAt?: number;
  repeated?: boolean;
}

const TIMEOUT_MS = 15_000;
const QUICK_REPLY_MS = 2000;
const WORTH_REPEATING = [401, 408, 429];

const isSessionCall = ({ url }: Call) => url?.startsWith('/auth/');

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

export function createHttp({ tokens, transport, onAnswer, onNoAnswer, onSessionRefused }: HttpOptions): Http {
  const http = axios.create({ baseURL: API_URL, timeout: TIMEOUT_MS, ...transport });
  let refreshing: Promise<void> | undefined;

  /** A reply to a customer who has since signed out must not reach the store of the next. */
  async function requireSameSession(call: Call) {
    if (isSessionCall(call) || (await tokens.read())?.refreshToken === call.sentWith?.refreshToken) return;
    throw new ApiError({ code: 'signed_out', message: t('auth.expired'), refused: false });
  }

  async function refresh(call: Call) {
    try {
      const headers = bearer(call.sentWith?.refreshToken ?? '');
      const { data } = await http.post<Tokens>('/auth/refresh', {}, { headers });
      await requireSameSession(call);
      await tokens.write(data);
    } catch (error) {
      await requireSameSession(call);
      const { status, code } = failureOf(error);
      if (status === 401 && code !== 'unreachable') onSessionRefused(code === 'account_deleted');
      throw error;
    }
  }

  function noteAnswer({ headers, config }: AxiosResponse) {
    const roundTrip = Date.now() - ((config as Call).sentAt ?? 0);
    onAnswer(roundTrip < QUICK_REPLY_MS ? Number(headers[SERVER_TIME_HEADER]) + roundTrip / 2 : undefined);
  }

  function noAnswer(status?: number): never {
    onNoAnswer();
    throw new ApiError({ status, code: 'unreachable', message: t('auth.unreachable'), refused: false });
  }

  // A Wi-Fi sign-in page or a proxy's error page is not our server, whatever its status.
  const isOurs = (response: AxiosResponse) => SERVER_TIME_HEADER in response.headers;

  http.interceptors.request.use(async (call: Call) => {
    call.sentAt = Date.now();
    if (isSessionCall(call)) return call;
    call.sentWith = await tokens.read();
    if (call.sentWith) call.headers.set(bearer(call.sentWith.accessToken));
    return call;
  });

  http.interceptors.response.use(
    async (response) => {
      if (!isOurs(response)) noAnswer();
      noteAnswer(response);
      await requireSameSession(response.config);
      return response;
    },
    async (error: AxiosError<ErrorReply>) => {
      if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
      const { response } = error;
      if (!response || !isOurs(response) || response.status === 500 || !response.data.code)
        noAnswer(response?.status);
      noteAnswer(response);
      const call: Call = response.config;
      await requireSameSession(call);

      if (response.status === 401 && !isSessionCall(call) && !call.repeated) {
        const alreadyRefreshed = (await tokens.read())?.accessToken !== call.sentWith?.accessToken;
        if (!alreadyRefreshed) await (refreshing ??= refresh(call).finally(() => (refreshing = undefined)));
        const again: Call = { ...call, repeated: true };
        return http.request(again);
      }
      const refused = response.status < 500 && !WORTH_REPEATING.includes(response.status);
      throw new ApiError({ ...response.data, status: response.status, refused });
    },
  );
  return http;
}

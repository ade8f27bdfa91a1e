import type { Health, PasscodeAnswer, SignInReply } from '@/domain/wire/auth';
import { bearer, type Http } from './client';

export const getHealth = async (http: Http) => (await http.get<Health>('/health')).data;

export const postPasscodeRequest = (http: Http, email: string) => http.post('/auth/otp/request', { email });

export const postPasscode = async (http: Http, answer: PasscodeAnswer) =>
  (await http.post<SignInReply>('/auth/otp/verify', answer)).data;

export const postSignOut = (http: Http, refreshToken: string) =>
  http.post('/auth/sign-out', {}, { headers: bearer(refreshToken) });

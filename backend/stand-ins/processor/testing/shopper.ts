import { TEST_CARDS } from '../testCards';

// What a customer does on the hosted pages, without a browser.

const submit = (url: string, fields: Record<string, string>) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });

export const enterCard = (url: string, number: string = TEST_CARDS.visa.number, expiry = '12/49') =>
  submit(url, { number, expiry, code: '123' });

export const answerChallenge = (url: string, answer: 'approve' | 'refuse' = 'approve') =>
  submit(url, { answer });

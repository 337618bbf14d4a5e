import { http } from './http';

export interface VerifiedCode {
  token: string;
  userId: string;
}

export async function requestCode(email: string): Promise<void> {
  await http.post('/auth/code', { email });
}

export async function verifyCode(email: string, code: string): Promise<VerifiedCode> {
  return (await http.post<VerifiedCode>('/auth/verify', { email, code })).data;
}

/** Ends the present session on the server, or else the one that `token` belongs to. */
export async function signOut(token?: string): Promise<void> {
  await http.post('/auth/sign-out', undefined, { headers: token ? { Authorization: `Bearer ${token}` } : {} });
}

export async function deleteAccount(): Promise<void> {
  await http.delete('/account', { timeout: 60_000 });
}

export interface SignedIn {
  token: string;
  userId: string;
}

export function codeIn(text: string): string {
  const code = /^\d{6}$/m.exec(text)?.[0];
  if (!code) throw new Error('The message holds no code');
  return code;
}

async function post(url: string, body: object): Promise<Response> {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response;
}

/** Signs in as the app does, with the code that a mail stand-in caught. */
export async function signIn(
  apiUrl: string,
  email: string,
  codeFor: (email: string) => string | Promise<string>,
): Promise<SignedIn> {
  await post(`${apiUrl}/auth/code`, { email });
  const response = await post(`${apiUrl}/auth/verify`, { email, code: await codeFor(email) });
  return (await response.json()) as SignedIn;
}

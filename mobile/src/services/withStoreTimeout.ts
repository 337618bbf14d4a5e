const STORE_TIMEOUT_MS = 10_000;

/** Rejects when the store has not answered in ten seconds. The call itself carries on. */
export function withStoreTimeout<Answer>(call: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store did not answer in time')), STORE_TIMEOUT_MS);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

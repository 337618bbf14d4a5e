import { provideServices, type AppServices } from '../appServices';
import { http } from '../http';
import { uploadImage } from '../paintingsApi';

test('uploadImage sends only the bytes of a view, not its whole buffer', async () => {
  provideServices({ apiUrl: 'http://paintjar.invalid' } as AppServices);
  const adapter = jest.fn().mockResolvedValue({ status: 200, data: {} });
  http.defaults.adapter = adapter;

  await uploadImage(new Uint8Array([1, 2, 3, 4]).subarray(1, 3), new AbortController().signal);

  const [{ data: requestBody }] = adapter.mock.lastCall;
  expect([...new Uint8Array(requestBody)]).toEqual([2, 3]);
});

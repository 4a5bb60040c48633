import {
  assignCacheOwner,
  MAX_TOTAL_LENGTH,
  readResponse,
  writeResponse,
} from '@/store/offline/responseCache';

beforeEach(() => assignCacheOwner('owner'));

it('evicts the oldest responses past its size limit', async () => {
  const keys = Array.from({ length: 12 }, (_, index) => `/pages/${index}`);

  for (const key of keys) await writeResponse('owner', key, 'x'.repeat(MAX_TOTAL_LENGTH / 10));

  const responses = await Promise.all(keys.map((key) => readResponse('owner', key)));
  expect(keys.filter((_, index) => responses[index])).toEqual(keys.slice(3));
});

it('drops the previous response when the new one is too large to store', async () => {
  await writeResponse('owner', '/report', 'small');

  await writeResponse('owner', '/report', 'x'.repeat(MAX_TOTAL_LENGTH));

  expect(await readResponse('owner', '/report')).toBeUndefined();
});

it('ignores a response that arrives after its owner has left', async () => {
  await assignCacheOwner('next owner');

  await writeResponse('owner', '/parties', 'late');

  expect(await readResponse('next owner', '/parties')).toBeUndefined();
});

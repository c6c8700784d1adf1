import { createCloudStorageBucket } from './cloud-storage-bucket';

const content = Buffer.from('content');

function createBucket(file: object) {
  const storage: any = { bucket: () => ({ file: () => file }) };
  return createCloudStorageBucket(storage);
}

function rejectWithStatus(code: number) {
  return jest
    .fn()
    .mockRejectedValue(Object.assign(new Error('API error'), { code }));
}

test('create requires that the key does not exist', async () => {
  const save = jest.fn();

  expect(await createBucket({ save }).create('key', content, 'image/png')).toBe(
    true,
  );

  expect(save).toHaveBeenCalledWith(
    content,
    expect.objectContaining({ preconditionOpts: { ifGenerationMatch: 0 } }),
  );
});

test('create returns false for a failed precondition', async () => {
  const bucket = createBucket({ save: rejectWithStatus(412) });

  expect(await bucket.create('key', content, 'image/png')).toBe(false);
});

test('get returns null for a missing object', async () => {
  const bucket = createBucket({ getMetadata: rejectWithStatus(404) });

  expect(await bucket.get('key')).toBeNull();
});

test('get does not report an outage as a missing object', async () => {
  const bucket = createBucket({ getMetadata: rejectWithStatus(503) });

  await expect(bucket.get('key')).rejects.toMatchObject({ code: 503 });
});

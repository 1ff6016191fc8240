import fc from 'fast-check';

import { MAX_CHUNK_BYTES, type CommandPayload } from '../../../contracts/commands';
import type { CommandResult } from '../../../domain/commandResult';
import type { SendCommand } from '../../relay/relayClient';
import { CHUNK_SIZE_BYTES, createChunkWindow, uploadFile } from '../uploadFile';

/** Starts an upload whose replies the test supplies, one chunk at a time. */
async function startUpload(sizeBytes: number) {
  const content = Buffer.alloc(sizeBytes, 'abcdefg');
  const chunks: { offset: number; bytes: Buffer; reply(result: CommandResult): void }[] = [];
  const fractions: number[] = [];
  const sendCommand = (_id: string, _type: string, payload: CommandPayload<'uploadFile'>) =>
    new Promise(reply => {
      chunks.push({
        offset: payload.offset,
        bytes: Buffer.from(payload.chunkBase64, 'base64'),
        reply,
      });
    });
  const result = uploadFile(sendCommand as SendCommand, {
    deviceId: 'device',
    name: 'file.gif',
    kind: 'gif',
    base64: content.toString('base64'),
    signal: new AbortController().signal,
    chunkWindow: createChunkWindow(),
    onProgress: fraction => fractions.push(fraction),
  });

  async function acknowledgeChunk(index: number): Promise<void> {
    const { offset, bytes, reply } = chunks[index]!;
    reply({ status: 'acked', data: { nextOffset: offset + bytes.length } });
    await new Promise(setImmediate);
  }

  await new Promise(setImmediate);
  return { content, chunks, fractions, result, acknowledgeChunk };
}

test('chunks of any file are within the limit and concatenate to it', async () => {
  const sizes = fc
    .tuple(fc.integer({ min: 0, max: 6 }), fc.integer({ min: -3, max: 3 }))
    .map(([chunkCount, extraBytes]) => Math.max(chunkCount * CHUNK_SIZE_BYTES + extraBytes, 1));
  await fc.assert(
    fc.asyncProperty(sizes, async sizeBytes => {
      const { content, chunks, result, acknowledgeChunk } = await startUpload(sizeBytes);
      for (let index = 0; index < chunks.length; index += 1) {
        await acknowledgeChunk(index);
      }

      expect(await result).toEqual({ status: 'uploaded' });
      expect(Buffer.concat(chunks.map(chunk => chunk.bytes)).equals(content)).toBe(true);
      expect(chunks.every(chunk => chunk.bytes.length <= MAX_CHUNK_BYTES)).toBe(true);
    }),
    { numRuns: 40 },
  );
});

test('four chunks are in flight, and each acknowledgement releases one more', async () => {
  const { chunks, acknowledgeChunk } = await startUpload(10 * CHUNK_SIZE_BYTES);
  expect(chunks).toHaveLength(4);

  await acknowledgeChunk(0);

  expect(chunks).toHaveLength(5);
});

test('progress counts acknowledged bytes', async () => {
  const { fractions, acknowledgeChunk } = await startUpload(10 * CHUNK_SIZE_BYTES);

  await acknowledgeChunk(0);

  expect(fractions).toEqual([0.1]);
});

test('a timeout ends the upload without sending more', async () => {
  const { chunks, result } = await startUpload(10 * CHUNK_SIZE_BYTES);

  chunks[0]!.reply({ status: 'timedOut' });

  expect([await result, chunks.length]).toEqual([{ status: 'timedOut' }, 4]);
});

test('an unexpected nextOffset fails the upload', async () => {
  const { chunks, result } = await startUpload(100);

  chunks[0]!.reply({ status: 'acked', data: { nextOffset: 99 } });

  expect(await result).toMatchObject({ status: 'failed' });
});

import { MAX_FRAME_BYTES } from '../../../contracts/frames';
import { parseFrame } from '../parseFrame';

function createReply(error: string): string {
  return JSON.stringify({ commandId: '1', status: 'error', error });
}

test('ignores unknown fields', () => {
  expect(parseFrame('{"commandId":"1","status":"ok","region":"eu"}')).toEqual({
    commandId: '1',
    status: 'ok',
  });
});

test('accepts an offline state with no other field', () => {
  expect(parseFrame('{"deviceId":"A","event":"state","data":{"online":false}}')).not.toBeNull();
});

test.each([
  ['a binary frame', new ArrayBuffer(2)],
  ['text that is not JSON', '{'],
  ['an unknown event', '{"deviceId":"A","event":"reboot","data":{}}'],
  ['an incomplete online state', '{"deviceId":"A","event":"state","data":{"online":true}}'],
  ['a frame over 1 MiB', createReply('a'.repeat(MAX_FRAME_BYTES))],
  ['a frame over 1 MiB only in UTF-8', createReply('漢'.repeat(MAX_FRAME_BYTES / 2))],
])('drops %s', (_description, data) => {
  expect(parseFrame(data)).toBeNull();
});

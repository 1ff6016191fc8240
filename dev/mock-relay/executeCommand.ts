import {
  type CommandPayload,
  type CommandType,
  MAX_CHUNK_BYTES,
  payloadSchemas,
  READ_ONLY_COMMAND_TYPES,
} from '../../src/contracts/commands';
import { CommandError } from './commandError';
import { describeFile } from './display/fileStorage';
import type { SimulatedDisplay } from './display/simulatedDisplay';
import { commandTypeSchema } from './faults';
import { parsePayload } from './parsePayload';

type CommandHandler<Type extends CommandType> = (
  display: SimulatedDisplay,
  payload: CommandPayload<Type>,
) => object | void;

function readScreenImage(display: SimulatedDisplay, offset: number): object | undefined {
  const file = display.getDisplayedFile();
  if (file === undefined) {
    return undefined;
  }
  const chunkBase64 = file.bytes.subarray(offset, offset + MAX_CHUNK_BYTES).toString('base64');
  return { name: file.name, sizeBytes: file.bytes.length, chunkBase64 };
}

/** Each handler returns the `data` of the ok reply. */
const COMMAND_HANDLERS: { [Type in CommandType]: CommandHandler<Type> } = {
  hello: display => (display.getState().online ? display.getState() : { online: false }),
  getInfo: (display, { screenImageOffset }) =>
    screenImageOffset === undefined
      ? display.getState()
      : { ...display.getState(), screenImage: readScreenImage(display, screenImageOffset) },
  setSolid: (display, { preserveActiveMode, ...color }) =>
    display.setSolid(color, preserveActiveMode),
  setPattern: (display, { patternId, steps, preserveActiveMode }) =>
    display.setPattern(patternId, steps, preserveActiveMode),
  setBrightness: (display, { target, value }) => display.setBrightness(target, value),
  uploadFile: (display, chunk) => display.receiveChunk(chunk),
  showFile: (display, { name }) => display.showFile(name),
  deleteFile: (display, { name }) => display.deleteFile(name),
  listFiles(display) {
    const { storageUsed, storageTotal } = display.getState();
    return { files: display.getFiles().map(describeFile), storageUsed, storageTotal };
  },
  timerPhase(display, payload) {
    if (payload.phase !== 'idle') {
      display.startTimer(payload);
    } else if (payload.runId === display.getState().timerState?.runId) {
      display.stopTimer();
    }
  },
  showPlugin: (display, { plugin, settings }) => display.showPlugin(plugin, settings),
  firmwareUpdate: (display, { version }) => display.startFirmwareUpdate(version),
};

export function parseCommandPayload<Type extends CommandType>(
  type: Type,
  payload: unknown,
): CommandPayload<Type> {
  // TypeScript does not correlate the schema that `type` selects with `Type`.
  return parsePayload<unknown>(payloadSchemas[type], payload) as CommandPayload<Type>;
}

function runHandler<Type extends CommandType>(
  display: SimulatedDisplay,
  type: Type,
  payload: unknown,
): object | void {
  return COMMAND_HANDLERS[type](display, parseCommandPayload(type, payload));
}

/** Returns the `data` of the ok reply, or throws a `CommandError`. */
export function executeCommand(
  display: SimulatedDisplay,
  { type, payload }: { type: string; payload?: unknown },
): object | void {
  const commandType = parsePayload(commandTypeSchema, type);
  const { online, firmwareProgress } = display.getState();
  if (!online && commandType !== 'hello') {
    throw new CommandError('deviceOffline', 'The PC or the device is offline.');
  }
  if (firmwareProgress !== null && !READ_ONLY_COMMAND_TYPES.includes(commandType)) {
    throw new CommandError('deviceBusy', 'The device is updating its firmware.');
  }
  return runHandler(display, commandType, payload);
}

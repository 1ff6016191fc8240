import { z } from 'zod';

import { hexColorSchema, percentSchema } from '../../../src/contracts/deviceState';
import { convertHexToHsv } from '../../../src/domain/color';
import { FIRMWARE_OUTCOMES } from '../display/firmwareUpdater';
import type { SimulatedDisplay } from '../display/simulatedDisplay';
import { faultsSchema } from '../faults';
import type { MockRelay } from '../startMockRelay';

const displayChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setOnline'), isOnline: z.boolean() }),
  z.object({ type: z.literal('setColor'), color: hexColorSchema }),
  z.object({
    type: z.literal('setBrightness'),
    target: z.enum(['led', 'screen']),
    value: percentSchema,
  }),
  z.object({ type: z.enum(['showFile', 'deleteFile']), name: z.string() }),
  z.object({ type: z.literal('stopTimer') }),
  z.object({ type: z.literal('setFirmwareOutcome'), outcome: z.enum(FIRMWARE_OUTCOMES) }),
  z.object({ type: z.literal('setFirmware'), firmware: z.string() }),
]);

export const controlActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['stop', 'restart', 'muteConnections', 'dropConnections']) }),
  z.object({ type: z.literal('setFaults'), faults: faultsSchema.partial() }),
  z.object({ type: z.literal('changeDisplay'), deviceId: z.string(), change: displayChangeSchema }),
]);

export type DisplayChange = z.infer<typeof displayChangeSchema>;
export type ControlAction = z.infer<typeof controlActionSchema>;

function changeDisplay(display: SimulatedDisplay, change: DisplayChange): void {
  switch (change.type) {
    case 'setOnline':
      return display.setOnline(change.isOnline);
    case 'setColor':
      return display.setSolid(convertHexToHsv(change.color));
    case 'setBrightness':
      return display.setBrightness(change.target, change.value);
    case 'showFile':
      return display.showFile(change.name);
    case 'deleteFile':
      return display.deleteFile(change.name);
    case 'stopTimer':
      return display.stopTimer();
    case 'setFirmwareOutcome':
      return display.setFirmwareOutcome(change.outcome);
    case 'setFirmware':
      return display.setVersions({ firmware: change.firmware });
  }
}

export async function runControlAction(relay: MockRelay, action: ControlAction): Promise<void> {
  switch (action.type) {
    case 'setFaults':
      return relay.setFaults(action.faults);
    case 'changeDisplay':
      return changeDisplay(relay.getDisplay(action.deviceId), action.change);
    default:
      return relay[action.type]();
  }
}

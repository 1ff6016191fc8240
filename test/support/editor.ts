import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Design, DesignElement } from '../../src/domain/designs/design';
import type { DesignDraft } from '../../src/domain/designs/draft';
import type { Point } from '../../src/domain/editor/geometry';
import { CANVAS_GESTURE_TEST_ID } from '../../src/screens/editor/canvas/useCanvasGesture';
import { pressButton, typeText } from './actions';
import type { Harness } from './harness';
import { type AppHarness, renderApp } from './renderApp';

/** A stage of this size shows the canvas at one point per pixel, `STAGE_MARGIN` from its corner. */
const STAGE_LAYOUT = { x: 0, y: 0, width: 272, height: 312 };
const STAGE_MARGIN = 16;

/** The gesture handler's `TouchEventType`, which the package does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2 };

export async function waitForEditor(): Promise<void> {
  const stage = await screen.findByTestId('editor-stage');
  await act(async () => fireEvent(stage, 'layout', { nativeEvent: { layout: STAGE_LAYOUT } }));
}

/** From Home. */
export async function pressNewDesign(): Promise<void> {
  await pressButton(/^Editor/);
  const [button] = await screen.findAllByRole('button', { name: 'New design' });
  await act(async () => fireEvent.press(button!));
}

/** From Home. */
export async function openBlankDesign(): Promise<void> {
  await pressNewDesign();
  await waitForEditor();
}

export async function addText(text: string): Promise<void> {
  await pressButton('Add text');
  await typeText('Text', text);
}

export async function addImage({ dependencies }: Harness, bytes: Uint8Array): Promise<void> {
  dependencies.imagePicker.queueImage(bytes);
  await pressButton('Add image');
}

function emitGestureEvent(eventName: string, event: object): Promise<void> {
  const { handlerTag } = getByGestureTestId(CANVAS_GESTURE_TEST_ID);
  return act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
}

/** Sends one frame of touches, as the native side does. `points` are in canvas pixels. */
export function touchCanvas(phase: 'down' | 'move', ...points: Point[]): Promise<void> {
  const changedTouches = points.map(({ x, y }, id) => ({
    id,
    x: x + STAGE_MARGIN,
    y: y + STAGE_MARGIN,
  }));
  return emitGestureEvent('onGestureHandlerEvent', {
    eventType: TOUCH_EVENT_TYPES[phase],
    changedTouches,
  });
}

export function releaseCanvas(): Promise<void> {
  return emitGestureEvent('onGestureHandlerStateChange', {
    oldState: State.ACTIVE,
    state: State.END,
  });
}

export async function dragOnCanvas(from: Point, ...path: Point[]): Promise<void> {
  await touchCanvas('down', from);
  for (const point of path) {
    await touchCanvas('move', point);
  }
  await releaseCanvas();
}

function readRecords<Value>({ dependencies }: Harness, recordName: string): Value[] {
  return [...dependencies.keyValueStore.entries]
    .filter(([key]) => key.split('/')[1] === recordName)
    .map(([, value]) => JSON.parse(value).data);
}

export function getStoredDesigns(app: Harness): Design[] {
  return readRecords(app, 'design');
}

export function getStoredDraft(app: Harness): DesignDraft | undefined {
  return readRecords<DesignDraft>(app, 'draft')[0];
}

export async function renderEditor(): Promise<AppHarness> {
  const app = await renderApp();
  await openBlankDesign();
  return app;
}

export async function renderEditorWithText(text: string = 'Hello'): Promise<AppHarness> {
  const app = await renderEditor();
  await addText(text);
  return app;
}

export async function saveElements(app: AppHarness): Promise<DesignElement[] | undefined> {
  await pressButton('Save');
  return getStoredDesigns(app)[0]?.elements;
}

export const APPLIED_MESSAGE = /is on the display$/;

export async function applyDesign(app: AppHarness): Promise<void> {
  await pressButton('Apply');
  await screen.findByText(APPLIED_MESSAGE);
  await app.settle();
}

import { decompressFrames, parseGIF } from 'gifuct-js';
import { PNG } from 'pngjs';

import { replyDataSchemas } from '../../../src/contracts/commands';
import { weatherDataSchema } from '../../../src/contracts/pluginData';
import { createErrorMatcher, GREEN, setUpRelay } from './testClient';

const STEPS = [{ colors: Array(7).fill('#FF0000'), durationMs: 400, transition: 'step' }];
const TEAMS_OFF = { plugin: 'teams', settings: { enabled: false } };

describe('LEDs', () => {
  it('sets the active mode to solid on setSolid', () => {
    const { client, display } = setUpRelay();
    client.sendCommand('setSolid', GREEN);
    expect(display.getState()).toMatchObject({ activeMode: 'solid', ledState: GREEN });
  });

  it('keeps the active mode with preserveActiveMode', () => {
    const { client, display } = setUpRelay();
    client.sendCommand('setSolid', { ...GREEN, preserveActiveMode: true });
    expect(display.getState()).toMatchObject({ activeMode: 'design', ledState: GREEN });
  });

  it('resumes a stored pattern when setPattern has no steps', () => {
    const { client, display } = setUpRelay();
    client.sendCommand('setPattern', { patternId: 'alert', steps: STEPS });
    client.sendCommand('setSolid', GREEN);
    client.sendCommand('setPattern', { patternId: 'alert' });
    expect(display.getPatternSteps()).toEqual(STEPS);
  });

  it('rejects setPattern without steps for a pattern that it never received', () => {
    const reply = setUpRelay().client.sendCommand('setPattern', { patternId: 'alert' });
    expect(reply).toMatchObject(createErrorMatcher('invalidPayload'));
  });

  it('changes only the targeted brightness', () => {
    const { client, display } = setUpRelay();
    client.sendCommand('setBrightness', { target: 'screen', value: 15 });
    expect(display.getState()).toMatchObject({ screenBrightness: 15, ledBrightness: 70 });
  });

  it('switches the LEDs off on showFile', () => {
    const { client, display } = setUpRelay();
    client.sendCommand('setPattern', { patternId: 'alert', steps: STEPS });
    client.sendCommand('showFile', { name: 'on-air.gif' });
    expect(display.getState().ledState).toMatchObject({ mode: 'solid', v: 0, patternId: null });
  });
});

describe('files', () => {
  it.each(['showFile', 'deleteFile'] as const)('answers %s for a missing file', type => {
    const reply = setUpRelay().client.sendCommand(type, { name: 'missing.png' });
    expect(reply).toMatchObject(createErrorMatcher('fileNotFound'));
  });

  it.each([
    ['sunset.png', 'blank'],
    ['on-air.gif', 'file'],
  ])('after deleting %s the screen content is %s', (name, expectedType) => {
    const { client, display } = setUpRelay();
    client.sendCommand('deleteFile', { name });
    expect(display.getState().screenContent.type).toBe(expectedType);
  });

  it('returns the displayed file in chunks of 32,768 bytes', () => {
    const { client, display } = setUpRelay();
    const bytes = Buffer.alloc(40_000, 'abc');
    display.addFile({ name: 'large.png', kind: 'image', bytes });
    display.showFile('large.png');
    const chunks = [0, 32_768].map(screenImageOffset => {
      const { data } = client.sendCommand('getInfo', { screenImageOffset })!;
      return Buffer.from(replyDataSchemas.getInfo.parse(data).screenImage!.chunkBase64, 'base64');
    });
    expect(Buffer.concat(chunks).equals(bytes)).toBe(true);
  });

  it('is seeded with a PNG of the size of the screen', () => {
    const { width, height } = PNG.sync.read(setUpRelay().display.getFile('sunset.png')!.bytes);
    expect([width, height]).toEqual([240, 280]);
  });

  it('is seeded with an animated GIF', () => {
    const { buffer } = new Uint8Array(setUpRelay().display.getFile('on-air.gif')!.bytes);
    const [first, second] = decompressFrames(parseGIF(buffer), false);
    expect(second!.pixels.join()).not.toBe(first!.pixels.join());
  });
});

describe('plugins', () => {
  it('reports the weather for a city in any case and without accents', () => {
    const { client, display } = setUpRelay();
    client.sendCommand('showPlugin', {
      plugin: 'weather',
      settings: { city: 'zurich', units: 'F' },
    });
    const { pluginData } = display.getState().screenContent as { pluginData: unknown };
    expect(weatherDataSchema.parse(pluginData).temperature).toBe(50);
  });

  it.each([
    ['weather', { city: 'Atlantis', units: 'C' }, 'unknownCity'],
    ['stock', { symbol: 'ZZZZ' }, 'unknownSymbol'],
    ['horoscope', {}, 'invalidPayload'],
  ])('answers %s with %j with %s', (plugin, settings, code) => {
    const reply = setUpRelay().client.sendCommand('showPlugin', { plugin, settings });
    expect(reply).toMatchObject(createErrorMatcher(code));
  });

  it('blanks the screen when Teams is displayed and then disabled', () => {
    const { client, display } = setUpRelay();
    client.sendCommand('showPlugin', { plugin: 'teams', settings: { enabled: true } });
    client.sendCommand('showPlugin', TEAMS_OFF);
    expect(display.getState().screenContent).toEqual({ type: 'blank' });
  });

  it('keeps other content when Teams is disabled', () => {
    const { client, display } = setUpRelay();
    client.sendCommand('showPlugin', TEAMS_OFF);
    expect(display.getState().screenContent).toEqual({ type: 'file', name: 'sunset.png' });
  });
});

import fc from 'fast-check';

import { REFUSAL_MESSAGE } from '../faults';
import { TEST_DEVICE_IDS } from '../testDevices';
import { connectClient, createErrorMatcher, encodeCommand, GREEN, setUpRelay } from './testClient';

describe('routing', () => {
  it('answers hello with the state', () => {
    const { client, display } = setUpRelay();
    expect(client.sendCommand('hello')?.data).toEqual(display.getState());
  });

  it('answers an unknown ID with unknownDevice', () => {
    const client = connectClient(setUpRelay().relay, 'AAAAAAAAAAAA');
    expect(client.sendCommand('hello')).toMatchObject(createErrorMatcher('unknownDevice'));
  });

  it('sends a reply before the state event that it causes', () => {
    const { client } = setUpRelay();
    client.sendCommand('setSolid', GREEN);
    expect(client.getFrameNames()).toEqual(['setSolid', 'state']);
  });

  it('sends events only for the devices that a connection subscribed to', () => {
    const { relay, client } = setUpRelay();
    relay.getDisplay(TEST_DEVICE_IDS.nearlyFull).setSolid(GREEN);
    expect(client.frames).toEqual([]);
  });

  it('sends a state every 20 seconds', () => {
    const { clock, client } = setUpRelay();
    clock.advance(60_000);
    expect(client.getFrameNames()).toEqual(['state', 'state', 'state']);
  });

  it('answers a payload that fails its schema with invalidPayload', () => {
    const reply = setUpRelay().client.sendCommand('setSolid', { ...GREEN, h: 360 });
    expect(reply).toMatchObject(createErrorMatcher('invalidPayload'));
  });

  it('answers an unknown command type with invalidPayload', () => {
    const { client } = setUpRelay();
    client.receiveFrame(encodeCommand(TEST_DEVICE_IDS.normal, 'reboot'));
    expect(client.frames).toMatchObject([createErrorMatcher('invalidPayload')]);
  });

  it('drops any frame that is not a command', () => {
    const { client } = setUpRelay();
    fc.assert(fc.property(fc.oneof(fc.string(), fc.json()), text => client.receiveFrame(text)));
    expect(client.frames).toEqual([]);
  });

  it('leaves no timer after dispose', () => {
    const { clock, relay, client } = setUpRelay(TEST_DEVICE_IDS.firmwareUpdate);
    client.sendCommand('firmwareUpdate', { version: '1.10.0' });
    relay.dispose();
    expect(clock.getTimerCount()).toBe(0);
  });
});

describe('an offline display', () => {
  it('answers hello with online false', () => {
    const { client, display } = setUpRelay();
    display.setOnline(false);
    expect(client.sendCommand('hello')).toMatchObject({ status: 'ok', data: { online: false } });
  });

  it('answers other commands with deviceOffline', () => {
    const { client, display } = setUpRelay();
    display.setOnline(false);
    expect(client.sendCommand('listFiles')).toMatchObject(createErrorMatcher('deviceOffline'));
  });

  it('sends no state until it is online again', () => {
    const { clock, client, display } = setUpRelay();
    display.setOnline(false);
    clock.advance(60_000);
    display.setOnline(true);
    expect(client.getFrameNames()).toEqual(['offline', 'online', 'state']);
  });
});

describe('faults', () => {
  it('refuses only the selected command types', () => {
    const { relay, client } = setUpRelay();
    relay.setFaults({ refuse: ['setSolid'] });
    expect(client.sendCommand('setSolid', GREEN)?.error).toBe(REFUSAL_MESSAGE);
    expect(client.sendCommand('listFiles')?.status).toBe('ok');
  });

  it('neither executes nor answers a command while silent', () => {
    const { relay, client } = setUpRelay();
    relay.setFaults({ silent: true });
    client.sendCommand('setSolid', GREEN);
    expect(client.frames).toEqual([]);
  });

  it('executes a command whose reply is dropped', () => {
    const { relay, client } = setUpRelay();
    relay.setFaults({ dropReply: true });
    client.sendCommand('setSolid', GREEN);
    expect(client.getFrameNames()).toEqual(['state']);
  });

  it('reports a known ID as unknown', () => {
    const { relay, client } = setUpRelay();
    relay.setFaults({ unknownId: true });
    expect(client.sendCommand('hello')).toMatchObject(createErrorMatcher('unknownDevice'));
  });

  it('omits the error code with omitOptionalData', () => {
    const { relay, client } = setUpRelay();
    relay.setFaults({ omitOptionalData: true });
    expect(client.sendCommand('showFile', { name: 'missing.png' })?.data).toEqual({});
  });

  it('keeps the order of commands when the latency falls', () => {
    const { clock, relay, client } = setUpRelay();
    relay.setFaults({ latencyMs: 500 });
    client.sendCommand('getInfo');
    relay.clearFaults();
    client.sendCommand('listFiles');
    clock.advance(500);
    expect(client.getFrameNames()).toEqual(['getInfo', 'listFiles']);
  });

  it('discards a command that it cannot deliver within 10 seconds', () => {
    const { clock, relay, client } = setUpRelay();
    relay.setFaults({ latencyMs: 10_001 });
    client.sendCommand('setSolid', GREEN);
    clock.advance(15_000);
    expect(client.frames).toEqual([]);
  });

  it('executes a delayed command after its sender disconnects', () => {
    const { clock, relay, client, display } = setUpRelay();
    relay.setFaults({ latencyMs: 500 });
    client.sendCommand('setSolid', GREEN);
    client.disconnect();
    clock.advance(500);
    expect(display.getLedColor()).toBe('#00FF00');
  });

  it('sends nothing on a muted connection and leaves it open', () => {
    const { clock, relay, client } = setUpRelay();
    relay.muteConnections();
    client.sendCommand('hello');
    clock.advance(60_000);
    expect(client.frames).toEqual([]);
    expect(client.onDrop).not.toHaveBeenCalled();
  });

  it('answers a connection that opened after muteConnections', () => {
    const { relay } = setUpRelay();
    relay.muteConnections();
    expect(connectClient(relay).sendCommand('hello')?.status).toBe('ok');
  });
});

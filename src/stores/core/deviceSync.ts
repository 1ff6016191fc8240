import { createDeviceSession, type DeviceSession } from '../../services/relay/deviceSession';
import type { AppServices } from './appServices';
import type { AvailabilityStore } from './availabilityStore';
import type { DeviceStore } from './deviceStore';

/** Keeps one relay session per paired device and routes what it receives to the stores. */
export function startDeviceSync(
  services: AppServices,
  devices: DeviceStore,
  availability: AvailabilityStore,
): void {
  const { events, foregroundClock, relay } = services;
  const sessions = new Map<string, DeviceSession>();

  events.on('deviceAdded', ({ deviceId }) => {
    const session = createDeviceSession(deviceId, relay, foregroundClock, {
      onPresenceChange: presence => availability.setPresence(deviceId, presence),
      onState(report, isResync) {
        devices.applyStateReport(deviceId, report);
        events.emit('stateReceived', { deviceId, report, isResync });
      },
    });
    sessions.set(deviceId, session);
  });

  events.on('deviceRemoved', ({ deviceId }) => {
    sessions.get(deviceId)?.dispose();
    sessions.delete(deviceId);
  });

  relay.events.on('open', () => sessions.forEach(session => session.resynchronize()));
  relay.events.on('close', () => sessions.forEach(session => session.handleSocketClose()));
  relay.events.on('idle', () => sessions.forEach(session => session.sendHello()));
  relay.events.on('deviceEvent', frame => {
    const session = sessions.get(frame.deviceId);
    session?.handleEvent(frame);
    if (session !== undefined && frame.event === 'progress') {
      events.emit('firmwareProgress', { deviceId: frame.deviceId, progress: frame.data });
    }
  });

  services.addCleanup(
    services.dependencies.appStateMonitor.subscribe(isForeground => {
      if (!isForeground) {
        return;
      }
      if (relay.isOpen()) {
        // iOS can invalidate a suspended socket without closing it; the `hello` timeout detects that.
        sessions.forEach(session => session.resynchronize());
      } else {
        relay.reconnect();
      }
    }),
  );

  // A socket from before a network loss is bound to a route that may no longer exist.
  services.addCleanup(
    availability.store.subscribe((state, previous) => {
      if (state.hasNetwork && !previous.hasNetwork) {
        relay.reconnect();
      }
    }),
  );

  services.addCleanup(() => sessions.forEach(session => session.dispose()));
}

/** The IDs of the mock relay's three displays. */
export const TEST_DEVICE_IDS = {
  normal: '7K2M9QX4B81T',
  nearlyFull: '3HV8C5RW2N6D',
  firmwareUpdate: '9PX4T7LA5E2G',
} as const;

export const TEST_DEVICES = [
  { deviceId: TEST_DEVICE_IDS.normal, label: 'Normal' },
  { deviceId: TEST_DEVICE_IDS.nearlyFull, label: 'Storage nearly full' },
  { deviceId: TEST_DEVICE_IDS.firmwareUpdate, label: 'Firmware update' },
];

export const TEST_FIRMWARE_VERSIONS = { outdated: '1.9.2', latest: '1.10.0' };

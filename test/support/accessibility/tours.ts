import type { Faults } from '../../../dev/mock-relay/faults';
import { TEST_DEVICE_IDS } from '../../../dev/mock-relay/testDevices';

export type TourStep =
  | { type: 'press'; role: 'button' | 'tab' | 'radio' | 'switch'; name: string | RegExp }
  | { type: 'fill'; label: string; text: string }
  | { type: 'closeSheet' }
  | { type: 'addImage' }
  | { type: 'setFaults'; faults: Partial<Faults> }
  | { type: 'disconnectDisplay' }
  /** Waits for `text`, then runs the test's check on what is shown. */
  | { type: 'inspect'; viewName: string; text: string | RegExp };

export interface Tour {
  name: string;
  /** Otherwise the tour starts on the Home screen of Office, with Home study also paired. */
  isFreshInstall?: boolean;
  steps: TourStep[];
}

export const OFFICE_ID = TEST_DEVICE_IDS.firmwareUpdate;
export const HOME_STUDY_ID = TEST_DEVICE_IDS.normal;

function pressButton(name: string | RegExp): TourStep {
  return { type: 'press', role: 'button', name };
}

function fillField(label: string, text: string): TourStep {
  return { type: 'fill', label, text };
}

function inspectView(viewName: string, text: string | RegExp): TourStep {
  return { type: 'inspect', viewName, text };
}

const PAIRING_STEPS: TourStep[] = [
  inspectView('Welcome', 'Plug in your display'),
  pressButton('Scan QR'),
  inspectView('Scanner', /^Point the camera/),
  pressButton('Back'),
  pressButton('Enter ID'),
  inspectView('Enter ID', /^The desktop app shows it/),
  fillField('Device ID', 'AAAABBBBCCCC'),
  pressButton('Add device'),
  inspectView('Unknown ID', /^Device not found/),
  pressButton('Connection help'),
  inspectView('Help', 'Setting up'),
];

const HOME_STEPS: TourStep[] = [
  inspectView('Home', 'Quick status'),
  pressButton(/^Switch device/),
  inspectView('Device switcher', 'Your devices'),
  { type: 'closeSheet' },
  pressButton('Set a time'),
  { type: 'press', role: 'radio', name: 'Choose time' },
  { type: 'press', role: 'switch', name: 'All online displays' },
  inspectView('Status sheet', 'Set a status'),
  { type: 'setFaults', faults: { refuse: ['showFile'] } },
  pressButton('Show on 2 displays'),
  inspectView('Status results', 'Retry'),
  pressButton('Done'),
  pressButton('Lunch'),
  inspectView('Failed status', 'Couldn’t send “Lunch”'),
  { type: 'disconnectDisplay' },
  inspectView('Home offline', 'PC or device offline'),
  pressButton('All devices'),
  inspectView('Device List', /^Swipe a device/),
];

const LED_STEPS: TourStep[] = [
  pressButton(/^LEDs/),
  inspectView('Colour', 'Brightness'),
  { type: 'setFaults', faults: { refuse: ['setSolid', 'setPattern'] } },
  { type: 'press', role: 'radio', name: 'Red' },
  inspectView('Refused colour', 'Retry'),
  { type: 'press', role: 'tab', name: 'Patterns' },
  inspectView('Patterns', /^Page 1/),
  fillField('Search patterns', 'zzz'),
  inspectView('No patterns', 'No patterns found'),
];

const EDITOR_STEPS: TourStep[] = [
  pressButton(/^Editor/),
  pressButton('New design'),
  inspectView('Blank design', 'Start with text or an image'),
  pressButton('Background'),
  inspectView('Background panel', 'Use image'),
  pressButton('Custom colour'),
  inspectView('Colour picker sheet', 'Background colour'),
  { type: 'closeSheet' },
  pressButton('Add text'),
  fillField('Text', 'On a call'),
  inspectView('Text panel', 'Apply'),
  { type: 'addImage' },
  inspectView('Image panel', 'Fit'),
  pressButton('Position and size'),
  inspectView('Placement panel', 'Apply'),
  pressButton('Layers'),
  inspectView('Layers sheet', /^2 of 20 elements/),
  { type: 'closeSheet' },
  { type: 'disconnectDisplay' },
  inspectView('Editor offline', 'PC or device offline'),
  pressButton('Back'),
  inspectView('Leave dialog', 'Save your changes?'),
];

const LIBRARY_STEPS: TourStep[] = [
  pressButton(/^Editor/),
  inspectView('Empty library', 'No designs yet'),
  pressButton('Lunch template'),
  pressButton('Apply'),
  inspectView('Success toast', '“Lunch” is on the display'),
  pressButton('Back'),
  inspectView('Library', 'Send to device'),
  pressButton('Templates'),
  inspectView('Templates sheet', 'Start from a template'),
  { type: 'closeSheet' },
  pressButton(/^More actions/),
  inspectView('Design actions', 'Duplicate'),
  pressButton('Copy to'),
  inspectView('Copy sheet', 'Copy “Lunch” to'),
  { type: 'closeSheet' },
  pressButton(/^More actions/),
  pressButton('Pin to Home'),
  inspectView('Pin sheet', /^One tap on Home/),
  { type: 'closeSheet' },
  pressButton(/^More actions/),
  pressButton('Delete'),
  inspectView('Delete design dialog', 'Delete “Lunch”?'),
];

const TIMER_STEPS: TourStep[] = [
  pressButton(/^Focus Timer/),
  inspectView('Idle timer', 'Ready'),
  pressButton(/^Work,/),
  inspectView('Phase sheet', 'Display colour'),
  { type: 'closeSheet' },
  pressButton(/^Long break every/),
  inspectView('Rounds sheet', 'From 2 to 10.'),
  { type: 'closeSheet' },
  pressButton('Start'),
  inspectView('Running timer', 'Pause'),
  pressButton('Back'),
  pressButton('Busy'),
  inspectView('Stop timer dialog', 'Stop the Focus Timer?'),
  pressButton('Keep timer'),
  pressButton(/^Focus Timer/),
  { type: 'disconnectDisplay' },
  inspectView('Timer offline', 'Mute alerts'),
];

const PLUGIN_NAMES = [
  'Digital clock',
  'Analog clock',
  'Lunar phase',
  'Weather',
  'Bitcoin price',
  'Stock price',
  'Microsoft Teams',
  'Countdown',
  'Scrolling text',
  'Days since',
];

const PLUGIN_STEPS: TourStep[] = [
  pressButton(/^Plugins/),
  inspectView('Plugins', 'Live from your PC'),
  ...PLUGIN_NAMES.flatMap((name): TourStep[] => [
    pressButton(new RegExp(`^${name},`)),
    inspectView(`${name} sheet`, 'Show on device'),
    { type: 'closeSheet' },
  ]),
];

const DEVICE_STEPS: TourStep[] = [
  pressButton(/^Device,/),
  inspectView('Device', 'fonts.bin'),
  pressButton(/^Nickname/),
  inspectView('Rename dialog', 'Rename device'),
  pressButton('Cancel'),
  pressButton('Remove device'),
  inspectView('Remove dialog', 'Remove Office?'),
  pressButton('Cancel'),
  pressButton('Update firmware'),
  inspectView('Update dialog', 'Update to 1.10.0?'),
  pressButton('Update'),
  inspectView('Updating firmware', /^Updating\. Keep/),
  pressButton(/^About Glowsign/),
  inspectView('About', 'Privacy'),
  pressButton('Open-source licences'),
  inspectView('Licences', 'zod'),
  pressButton(/^zod/),
  inspectView('Licence sheet', /Permission is hereby granted/),
];

/** Together these open every screen and sheet, and each kind of dialog. Add new ones here. */
export const TOURS: Tour[] = [
  { name: 'pairing', isFreshInstall: true, steps: PAIRING_STEPS },
  { name: 'Home', steps: HOME_STEPS },
  { name: 'LEDs', steps: LED_STEPS },
  { name: 'Editor', steps: EDITOR_STEPS },
  { name: 'Design Library', steps: LIBRARY_STEPS },
  { name: 'Focus Timer', steps: TIMER_STEPS },
  { name: 'Plugins', steps: PLUGIN_STEPS },
  { name: 'Device', steps: DEVICE_STEPS },
];

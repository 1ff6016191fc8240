import about from './locales/en/about.json';
import apply from './locales/en/apply.json';
import colorPicker from './locales/en/colorPicker.json';
import common from './locales/en/common.json';
import commands from './locales/en/commands.json';
import designs from './locales/en/designs.json';
import deviceSettings from './locales/en/deviceSettings.json';
import devices from './locales/en/devices.json';
import editor from './locales/en/editor.json';
import help from './locales/en/help.json';
import home from './locales/en/home.json';
import leds from './locales/en/leds.json';
import pairing from './locales/en/pairing.json';
import patterns from './locales/en/patterns.json';
import plugins from './locales/en/plugins.json';
import quickStatus from './locales/en/quickStatus.json';
import recovery from './locales/en/recovery.json';
import system from './locales/en/system.json';
import timer from './locales/en/timer.json';

export const englishResources = {
  about,
  apply,
  colorPicker,
  common,
  commands,
  designs,
  deviceSettings,
  devices,
  editor,
  help,
  home,
  leds,
  pairing,
  patterns,
  plugins,
  quickStatus,
  recovery,
  system,
  timer,
};

import type { DeviceState, Hsv, PatternStep } from '../../../src/contracts/deviceState';
import { createSolidLedState } from '../../../src/domain/ledState';
import type { Clock } from '../../../src/platform/clock';
import { CommandError } from '../commandError';
import type { FileStorage, StoredFile } from './fileStorage';
import { getPluginData } from './pluginData';

/** What the screen and the LEDs show when no timer overrides them. */
export type OutputState = Pick<
  DeviceState,
  'activeMode' | 'ledState' | 'screenContent' | 'ledBrightness' | 'screenBrightness'
>;

export interface DisplayOutput {
  getDisplayedFile(): StoredFile | undefined;
  /** The steps that the LEDs loop, or null for a solid colour. */
  getPatternSteps(): PatternStep[] | null;
  setSolid(color: Hsv, preserveActiveMode?: boolean): void;
  setPattern(patternId: string, steps?: PatternStep[], preserveActiveMode?: boolean): void;
  setBrightness(target: 'led' | 'screen', value: number): void;
  /** Also switches the LEDs off, as the hardware does. */
  showFile(name: string): void;
  deleteFile(name: string): void;
  showPlugin(plugin: string, settings: Record<string, unknown>): void;
}

interface DisplayOutputOptions {
  clock: Clock;
  storage: FileStorage;
  getState(): OutputState;
  updateState(changes: Partial<OutputState>): void;
}

export function createDisplayOutput(options: DisplayOutputOptions): DisplayOutput {
  const { clock, storage, getState, updateState } = options;
  const stepsByPatternId = new Map<string, PatternStep[]>();

  function requireFile(name: string): StoredFile {
    const file = storage.getFile(name);
    if (file === undefined) {
      throw new CommandError('fileNotFound', `${name} is not on the device.`);
    }
    return file;
  }

  function getDisplayedFile(): StoredFile | undefined {
    const { screenContent } = getState();
    return screenContent.type === 'file' ? storage.getFile(screenContent.name) : undefined;
  }

  function setLedState(ledState: OutputState['ledState'], preserveActiveMode: boolean): void {
    updateState(preserveActiveMode ? { ledState } : { ledState, activeMode: ledState.mode });
  }

  return {
    getDisplayedFile,
    getPatternSteps() {
      const { patternId } = getState().ledState;
      return patternId === null ? null : stepsByPatternId.get(patternId) ?? null;
    },
    setSolid(color, preserveActiveMode = false) {
      setLedState(createSolidLedState(color), preserveActiveMode);
    },
    setPattern(patternId, steps, preserveActiveMode = false) {
      if (steps !== undefined) {
        stepsByPatternId.set(patternId, steps);
      } else if (!stepsByPatternId.has(patternId)) {
        throw new CommandError('invalidPayload', `patternId "${patternId}" has no stored steps.`);
      }
      setLedState({ ...getState().ledState, mode: 'pattern', patternId }, preserveActiveMode);
    },
    setBrightness(target, value) {
      updateState(target === 'led' ? { ledBrightness: value } : { screenBrightness: value });
    },
    showFile(name) {
      if (requireFile(name).kind === 'other') {
        throw new CommandError('invalidPayload', `${name} is not an image.`);
      }
      updateState({
        activeMode: 'design',
        screenContent: { type: 'file', name },
        ledState: { ...getState().ledState, mode: 'solid', v: 0, patternId: null },
      });
    },
    deleteFile(name) {
      const isDisplayed = requireFile(name) === getDisplayedFile();
      storage.deleteFile(name);
      updateState(isDisplayed ? { screenContent: { type: 'blank' } } : {});
    },
    showPlugin(plugin, settings) {
      const { screenContent } = getState();
      if (plugin !== 'teams' || settings.enabled !== false) {
        const pluginData = getPluginData(plugin, settings, clock.getTime());
        updateState({
          activeMode: 'plugin',
          screenContent: { type: 'plugin', plugin, settings, pluginData },
        });
      } else if (screenContent.type === 'plugin' && screenContent.plugin === 'teams') {
        updateState({ screenContent: { type: 'blank' } });
      }
    },
  };
}

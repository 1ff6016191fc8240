import { act, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { MAX_ELEMENT_COUNT } from '../../src/domain/designs/design';
import {
  findButton,
  getButton,
  pressButton,
  pressControl,
  runAccessibilityAction,
  typeText,
} from '../support/actions';
import {
  addImage,
  addText,
  dragOnCanvas,
  getStoredDesigns,
  releaseCanvas,
  renderEditor,
  renderEditorWithText,
  saveElements,
  touchCanvas,
} from '../support/editor';
import { createAnimatedGif, createPng, padGif } from '../support/images/createImages';

const CENTER = { x: 120, y: 140 };
const MEGABYTE = 1024 * 1024;
const RED = '#FF0000';
const GREEN = '#00FF00';
const SMALL_GIF = createAnimatedGif([RED, GREEN], { width: 64, height: 64 });
function showKeyboard(): Promise<void> {
  const endCoordinates = { screenX: 0, screenY: 315, width: 320, height: 253 };
  return act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates });
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
  });
}

describe('import', () => {
  it.each([
    [
      'acceptance check 8: a 3 MB GIF',
      padGif(SMALL_GIF, 3 * MEGABYTE),
      'It’s 3 MB and the limit is 2 MB.',
    ],
    [
      'a GIF one byte too large',
      padGif(SMALL_GIF, 2 * MEGABYTE + 1),
      'It’s 2,097,153 bytes and the limit is 2,097,152 bytes.',
    ],
    [
      'a GIF of 101 frames',
      createAnimatedGif(Array(101).fill(RED), { width: 2, height: 2 }),
      'It has 101 frames and the limit is 100.',
    ],
    [
      'a GIF 2049 pixels wide',
      createAnimatedGif([RED], { width: 2049, height: 1 }),
      'It’s 2049 × 1 pixels and the limit is 2048 pixels a side.',
    ],
    ['a truncated GIF', SMALL_GIF.subarray(0, SMALL_GIF.length - 30), 'This file is damaged'],
    [
      'a text file',
      Buffer.from('These are the minutes of a meeting.'),
      'This file type isn’t supported',
    ],
  ])('%s is rejected with its cause, and changes nothing', async (_name, bytes, message) => {
    const app = await renderEditor();
    await addImage(app, bytes);

    expect(await screen.findByText(message, { exact: false })).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(getButton('Undo')).toBeDisabled();
  });

  it('changes nothing when the picker is cancelled', async () => {
    await renderEditor();
    await pressButton('Add image');

    expect(getButton('Undo')).toBeDisabled();
  });

  it('says so when the image cannot be written to disk', async () => {
    const app = await renderEditor();
    app.dependencies.fileStore.failsWrites = true;
    await addImage(app, SMALL_GIF);

    expect(await screen.findByText('This image couldn’t be added')).toBeOnTheScreen();
  });

  it('offers Settings when access to photos is denied', async () => {
    const { dependencies } = await renderEditor();
    dependencies.imagePicker.queueResult({ status: 'denied' });
    await pressButton('Add image');
    await pressButton('Open Settings');

    expect(dependencies.systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it('uses a photo as the background', async () => {
    const app = await renderEditor();
    app.dependencies.imagePicker.queueImage(createPng({ width: 300, height: 300, color: RED }));
    await pressButton('Background');
    await pressButton('Use image');
    await findButton('Change image');
    await pressButton('Save');

    expect(getStoredDesigns(app)[0]?.background).toMatchObject({ type: 'image', kind: 'image' });
  });
});

describe('GIF playback', () => {
  async function getCanvasImageUri(): Promise<string> {
    const canvas = within(screen.getByTestId('editor-canvas'));
    return (await canvas.findByTestId('editor-source-image')).props.source.uri;
  }

  it('shows the animated file while editing', async () => {
    await addImage(await renderEditor(), SMALL_GIF);

    expect(await getCanvasImageUri()).toMatch(/\.gif$/);
  });

  it('shows a still frame under Reduce Motion', async () => {
    const app = await renderEditor();
    const isReduceMotionEnabled = jest.mocked(AccessibilityInfo.isReduceMotionEnabled);
    await isReduceMotionEnabled.withImplementation(
      async () => true,
      async () => {
        await addImage(app, SMALL_GIF);
        await waitFor(async () => expect(await getCanvasImageUri()).toMatch(/^data:image\/png/));
      },
    );
  });
});

describe('gestures', () => {
  it('commit no React update while two fingers move, scale and rotate', async () => {
    const app = await renderEditorWithText();
    await touchCanvas('down', CENTER, { x: 220, y: 140 });
    await touchCanvas('move', { x: 110, y: 130 }, { x: 220, y: 150 });
    const commitCount = app.getCommitCount();
    for (let frame = 1; frame <= 30; frame += 1) {
      await touchCanvas('move', { x: 110 - frame, y: 130 }, { x: 220, y: 150 + 2 * frame });
    }

    expect(app.getCommitCount()).toBe(commitCount);
  });

  it('scale and rotate when the second finger lands outside the element', async () => {
    const app = await renderEditorWithText('i');
    await touchCanvas('down', CENTER, { x: 180, y: 140 });
    await touchCanvas('move', CENTER, { x: 120, y: 260 });
    await releaseCanvas();

    expect(await saveElements(app)).toMatchObject([{ scale: 2, rotation: 90 }]);
  });

  it('are one undo step each', async () => {
    const app = await renderEditorWithText();
    await dragOnCanvas(CENTER, { x: 100, y: 100 }, { x: 80, y: 60 }, { x: 60, y: 40 });
    await pressButton('Undo');

    expect(await saveElements(app)).toMatchObject([{ text: 'Hello', ...CENTER }]);
  });

  it('cannot drag an element off the canvas', async () => {
    const app = await renderEditorWithText();
    await dragOnCanvas(CENTER, { x: 900, y: -900 });

    expect(await saveElements(app)).toMatchObject([{ x: 232, y: 8 }]);
  });

  it('give one haptic tick on reaching a centre line', async () => {
    const { dependencies } = await renderEditorWithText();
    await dragOnCanvas(CENTER, { x: 80, y: 60 }, { x: 118, y: 60 }, { x: 121, y: 60 });

    expect(dependencies.haptics.triggerSelection).toHaveBeenCalledTimes(1);
  });

  it('deselect with a tap on the background', async () => {
    await renderEditorWithText();
    await dragOnCanvas({ x: 10, y: 10 });

    expect(getButton('Text: Hello')).not.toBeSelected();
  });
});

describe('without gestures', () => {
  it('moves, scales and rotates with buttons', async () => {
    const app = await renderEditorWithText();
    for (const name of ['Position and size', 'Move left', 'Make larger', 'Rotate right']) {
      await pressButton(name);
    }

    expect(await saveElements(app)).toMatchObject([{ x: 116, scale: 1.1, rotation: 15 }]);
  });

  it.each([
    ['moveDown', { y: 144 }],
    ['enlarge', { scale: 1.1 }],
    ['rotateLeft', { rotation: -15 }],
    ['bringForward', { z: 1 }],
  ])('has the accessibility action %s', async (actionName, expected) => {
    const app = await renderEditorWithText();
    await addText('Other');
    await runAccessibilityAction('Text: Hello', actionName);

    expect(await saveElements(app)).toContainEqual(
      expect.objectContaining({ text: 'Hello', ...expected }),
    );
  });

  it('reorders in the layers sheet', async () => {
    const app = await renderEditorWithText('Back');
    await addText('Front');
    await pressButton('Layers');
    await pressButton('Send backward, Text: Front');
    await pressButton('Done');

    expect(await saveElements(app)).toMatchObject([{ text: 'Front' }, { text: 'Back' }]);
  });
});

describe('text', () => {
  it('keeps its size, weight and picked colour', async () => {
    const app = await renderEditorWithText('Two\nlines');
    await pressButton('Increase Font size');
    await pressControl('switch', 'Heavy weight');
    await pressButton('Custom colour');
    await typeText('Hex colour', '#12AB34');
    await pressButton('Done');

    expect(await saveElements(app)).toMatchObject([
      { text: 'Two\nlines', fontSize: 37, fontWeight: 'regular', color: '#12AB34' },
    ]);
  });

  it('keeps the colour picker open when its hex field opens the keyboard', async () => {
    await renderEditorWithText();
    await pressButton('Custom colour');
    await showKeyboard();

    expect(screen.getByLabelText('Hex colour')).toBeOnTheScreen();
  });

  it('leaves only the canvas and the field above the keyboard', async () => {
    await renderEditorWithText();
    await showKeyboard();

    expect(screen.getByLabelText('Text')).toBeOnTheScreen();
    expect(getButton('Text: Hello')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  });
});

describe('limits', () => {
  it('explains why a 21st element is refused', async () => {
    await renderEditorWithText();
    for (let count = 1; count <= MAX_ELEMENT_COUNT; count += 1) {
      await pressButton('Duplicate');
    }

    expect(screen.getByText(/A design can hold 20 elements/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Text: Hello' })).toHaveLength(MAX_ELEMENT_COUNT);
  });

  it('renames from the header, to at most 40 whole characters', async () => {
    const app = await renderEditor();
    await pressButton('Rename design');
    await typeText('Name', '👩🏽‍💻'.repeat(45));
    await pressButton('Save');
    await pressButton('Save');

    expect(getStoredDesigns(app)[0]?.name).toBe('👩🏽‍💻'.repeat(40));
  });
});

/** Renders the app icons, launch logos and status icons from SVG with Chromium. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { CHROMIUM_LAUNCH_OPTIONS } from '../../test/browser/support/chromium';
import { resolveProjectPath } from '../projectPaths';
import { type IconTarget, listIconTargets } from './iconTargets';

const PNG_COLOR_TYPE_RGB = 2;
const PNG_COLOR_TYPE_RGBA = 6;

async function renderIcon(page: Page, { svg, sizePx, isOpaque }: IconTarget): Promise<Buffer> {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
  const screenshot = await page.screenshot({ omitBackground: true });
  return PNG.sync.write(PNG.sync.read(screenshot), {
    colorType: isOpaque ? PNG_COLOR_TYPE_RGB : PNG_COLOR_TYPE_RGBA,
  });
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage();
    for (const target of listIconTargets()) {
      const outputPath = resolveProjectPath(target.outputPath);
      mkdirSync(path.dirname(outputPath), { recursive: true });
      writeFileSync(outputPath, await renderIcon(page, target));
      console.log(target.outputPath);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();

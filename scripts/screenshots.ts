/**
 * `npm run screenshots [-- --scene <regex> --variant <regex> --scale <n> --url <preview> --output <directory>]`
 * renders the scenes of scripts/screenshots/scenes/. It fails if a scene logs a console error.
 */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { captureScene, VARIANTS, type Variant } from './screenshots/capture-scene';
import { IMAGES_PER_SHEET, writeContactSheet } from './screenshots/contact-sheet';
import type { Scene } from './screenshots/scene';
import { launchBrowser } from './support/browser';
import { startDevProcesses } from './support/dev-processes';
import { listTasks, loadTask, runCommand } from './support/tasks';

const SCENE_GROUP = 'screenshots/scenes';
const PARALLEL_VARIANT_COUNT = os.availableParallelism();

const { values: options } = parseArgs({
  options: {
    scene: { type: 'string', default: '' },
    variant: { type: 'string', default: '' },
    scale: { type: 'string', default: '1' },
    url: { type: 'string' },
    output: { type: 'string', default: 'screenshots' },
  },
});

async function renderVariant(
  browser: Browser,
  appUrl: string,
  scenes: Scene[],
  variant: Variant,
): Promise<void> {
  const scale = Number(options.scale);
  const directory = path.join(options.output, variant.name);
  fs.mkdirSync(directory, { recursive: true });
  const images: Buffer[] = [];
  for (const scene of scenes) {
    const { image, errors } = await captureScene(browser, appUrl, scene, variant, scale);
    fs.writeFileSync(path.join(directory, `${scene.name}.png`), image);
    images.push(image);
    for (const error of errors) console.error(`${variant.name}/${scene.name}: ${error}`);
    if (errors.length > 0) process.exitCode = 1;
  }
  for (let index = 0; index < images.length; index += IMAGES_PER_SHEET) {
    const sheetPath = `${directory}-${index / IMAGES_PER_SHEET + 1}.png`;
    await writeContactSheet(sheetPath, images.slice(index, index + IMAGES_PER_SHEET), {
      width: variant.viewport.width * scale,
      height: variant.viewport.height * scale,
    });
    console.log(sheetPath);
  }
}

runCommand(async () => {
  const scenes = listTasks(SCENE_GROUP)
    .flatMap((name) => loadTask<Scene[]>(SCENE_GROUP, name))
    .filter((scene) => new RegExp(options.scene).test(scene.name));
  const variants = VARIANTS.filter((variant) => new RegExp(options.variant).test(variant.name));
  const browser = await launchBrowser();
  const processes = options.url === undefined ? await startDevProcesses() : undefined;
  try {
    const appUrl = processes?.appUrl ?? options.url ?? '';
    for (let index = 0; index < variants.length; index += PARALLEL_VARIANT_COUNT) {
      const batch = variants.slice(index, index + PARALLEL_VARIANT_COUNT);
      await Promise.all(batch.map((variant) => renderVariant(browser, appUrl, scenes, variant)));
    }
  } finally {
    await Promise.all([browser.close(), processes?.stop()]);
  }
});

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import appConfig from '../app.json';
import { getChromiumLaunchOptions } from './chromium';
import { repositoryRoot } from './expoCli';

interface IconVariant {
  outputPath: string;
  color: string;
  background?: string;
  /** Size of the mark's view box as a fraction of the image. */
  scale?: number;
  size?: number;
  cornerRadius?: number;
}

const { backgroundColor: deepBlue } = appConfig.expo.android.adaptiveIcon;

const ICON_VARIANTS: IconVariant[] = [
  { outputPath: 'assets/icon.png', color: 'white', background: deepBlue },
  { outputPath: 'assets/icon-dark.png', color: '#9B96F0' },
  { outputPath: 'assets/icon-tinted.png', color: 'white', background: 'black' },
  // Android guarantees only a centred circle of 66/108 of the image. The monochrome layer is the
  // same file, since Android reads only its alpha channel.
  { outputPath: 'assets/adaptive-icon.png', color: 'white', scale: 0.64 },
  { outputPath: 'assets/splash-light.png', color: deepBlue },
  { outputPath: 'assets/splash-dark.png', color: '#9B96F0' },
  {
    outputPath: 'assets/favicon.png',
    color: 'white',
    background: deepBlue,
    scale: 1.1,
    size: 48,
    cornerRadius: 10,
  },
];

const markSvg = readFileSync(path.join(repositoryRoot, 'assets/mark.svg'), 'utf8');

function buildIconHtml({
  color,
  background = 'none',
  scale = 1,
  cornerRadius = 0,
}: IconVariant): string {
  return `<!doctype html>
    <style>
      body { margin: 0; overflow: hidden; }
      div { height: 100vh; color: ${color}; background: ${background}; border-radius: ${cornerRadius}px; }
      svg { display: block; scale: ${scale}; }
    </style>
    <div>${markSvg}</div>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const variant of ICON_VARIANTS) {
      const { outputPath, size = 1024 } = variant;
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(buildIconHtml(variant));
      await page.screenshot({ path: path.join(repositoryRoot, outputPath), omitBackground: true });
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();

import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const WINDOWS_RELATIVE_PATHS = [
  'Chromium/Application/chrome.exe',
  'Google/Chrome/Application/chrome.exe',
];

function joinPaths(directories: (string | undefined)[], relativePaths: string[]): string[] {
  return directories.flatMap((directory) =>
    directory ? relativePaths.map((relativePath) => path.join(directory, relativePath)) : [],
  );
}

function listCandidatePaths(): string[] {
  const searchDirectories = process.env.PATH?.split(path.delimiter) ?? [];
  const windowsDirectories = [
    process.env.LOCALAPPDATA,
    process.env.PROGRAMFILES,
    process.env['PROGRAMFILES(X86)'],
  ];
  return [
    ...joinPaths(searchDirectories, COMMAND_NAMES),
    ...MACOS_PATHS,
    ...joinPaths(windowsDirectories, WINDOWS_RELATIVE_PATHS),
  ];
}

function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath && !existsSync(configuredPath)) {
    throw new Error(`CHROMIUM_PATH is "${configuredPath}", which does not exist.`);
  }
  const executablePath = configuredPath || listCandidatePaths().find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install Chromium or Google Chrome, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Launches the installed browser, so Playwright needs no download of its own. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
    ],
  };
}

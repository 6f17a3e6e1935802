import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import { expoCliPath, expoEnvironment, repositoryRoot } from '../../scripts/expoCli';

const INTERNET = 'android.permission.INTERNET';
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

let projectRoot;

const readProjectFile = (relativePath) =>
  fs.readFileSync(path.join(projectRoot, relativePath), 'utf8');
const readProjectXml = (relativePath) => XML.parseXMLAsync(readProjectFile(relativePath));
const readInfoPlist = () => plist.parse(readProjectFile('ios/Inktally/Info.plist'));

async function readApplicationAttributes() {
  const { manifest } = await readProjectXml(MAIN_MANIFEST);
  return manifest.application[0].$;
}

/** The main manifests of the packages that autolinking adds to the Android build. */
function listLibraryManifests() {
  const runAutolinking = (command) =>
    JSON.parse(
      execFileSync(
        process.execPath,
        [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'],
        { cwd: repositoryRoot, encoding: 'utf8' },
      ),
    );
  const expoDirectories = runAutolinking('resolve').modules.flatMap(({ projects }) =>
    projects.map(({ sourceDir }) => sourceDir),
  );
  const { dependencies, reactNativePath } = runAutolinking('react-native-config');
  const communityDirectories = Object.values(dependencies).map(
    ({ platforms }) => platforms.android.sourceDir,
  );
  return [...expoDirectories, ...communityDirectories, path.join(reactNativePath, 'ReactAndroid')]
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

/** Applies Gradle's merge rule for permissions to `manifestPaths`, lowest priority first. */
async function mergePermissions(manifestPaths) {
  const permissions = new Set();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await XML.parseXMLAsync(fs.readFileSync(manifestPath, 'utf8'));
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(attributes['android:name']);
      } else {
        permissions.add(attributes['android:name']);
      }
    }
  }
  return [...permissions];
}

function getBuildPermissions(buildType) {
  return mergePermissions([
    ...listLibraryManifests(),
    path.join(projectRoot, MAIN_MANIFEST),
    path.join(projectRoot, `android/app/src/${buildType}/AndroidManifest.xml`),
  ]);
}

beforeAll(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'inktally-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(repositoryRoot, name), path.join(projectRoot, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(repositoryRoot, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [expoCliPath, 'prebuild', '--no-install'], {
    cwd: projectRoot,
    env: expoEnvironment,
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => {
  fs.rmSync(projectRoot, { recursive: true, force: true });
});

describe('the generated Android project', () => {
  it('merges in libraries that request permissions', async () => {
    expect(await mergePermissions(listLibraryManifests())).toContain(INTERNET);
  });

  it('requests no permission in a release build', async () => {
    expect(await getBuildPermissions('release')).toEqual([]);
  });

  it('keeps INTERNET in a debug build, for Metro', async () => {
    expect(await getBuildPermissions('debug')).toContain(INTERNET);
  });

  it('disables backup', async () => {
    expect((await readApplicationAttributes())['android:allowBackup']).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the database from %s', async (mode) => {
    const resourceName = (await readApplicationAttributes())['android:dataExtractionRules'];
    const rules = await readProjectXml(`android/app/src/main/res/${resourceName.slice(1)}.xml`);

    expect(rules['data-extraction-rules'][mode][0].exclude).toContainEqual({
      $: { domain: 'database', path: '.' },
    });
  });

  it('allows AsyncStorage at least 512 MB', () => {
    const [, sizeInMegabytes] = /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(
      readProjectFile('android/gradle.properties'),
    );

    expect(Number(sizeInMegabytes)).toBeGreaterThanOrEqual(512);
  });

  it('draws edge to edge', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });

  it.each([
    ['values', '#F5F4F0'],
    ['values-night', '#0F0F17'],
  ])('sets the splash background in %s to %s', async (directoryName, expectedColor) => {
    const { resources } = await readProjectXml(
      `android/app/src/main/res/${directoryName}/colors.xml`,
    );

    expect(resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: expectedColor,
    });
  });
});

// The Expo CLI does not generate an iOS project on Windows.
const describeIos = process.platform === 'win32' ? describe.skip : describe;

describeIos('the generated iOS project', () => {
  it('excludes AsyncStorage from iCloud backup', () => {
    expect(readInfoPlist().RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('has no entitlement, iCloud included', () => {
    expect(plist.parse(readProjectFile('ios/Inktally/Inktally.entitlements'))).toEqual({});
  });

  it('declares no permission prompt', () => {
    expect(Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
  });

  it('adopts the scene lifecycle', () => {
    expect(readInfoPlist()).toHaveProperty('UIApplicationSceneManifest');
  });

  it('follows the system appearance', () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe('Automatic');
  });
});

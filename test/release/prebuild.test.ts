import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../../dev/export-app';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const ANDROID = 'android/app/src/main';
const IOS = 'ios/Bluehour';

let project: string;
const read = (path: string) => readFileSync(join(project, path), 'utf8');

// In a copy, because prebuild writes native folders and edits package.json.
beforeAll(async () => {
  await mkdir(join(ROOT, '.data'), { recursive: true });
  project = await mkdtemp(join(ROOT, '.data/prebuild-'));
  for (const path of ['package.json', 'app.config.js', 'assets'])
    await cp(join(ROOT, 'mobile', path), join(project, path), { recursive: true });
  await runExpo('mobile', ['prebuild', project, '--no-install'], {
    API_URL: 'https://api.example.com',
  });
});

afterAll(() => project && rm(project, { recursive: true, force: true }));

describe('Android', () => {
  const permissionTags = (manifest: string) =>
    manifest.replace(/<!--.*?-->/gs, '').match(/<uses-permission[^>]*>/g) ?? [];
  const nameOf = (tag: string) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];

  function readLibraryManifests() {
    const { packages } = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'));
    return Object.keys(packages)
      .map((folder) => join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .map((path) => readFileSync(path, 'utf8'));
  }

  test("asks only for what the app uses, once the packages' manifests are merged in", () => {
    const manifests = [read(`${ANDROID}/AndroidManifest.xml`), ...readLibraryManifests()];
    const tags = manifests.flatMap(permissionTags);
    const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
    const asked = new Set(tags.map(nameOf).filter((name) => !blocked.includes(name)));

    expect([...asked].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      // Setting the audio mode for the staff bell.
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      // Before Android 10, the picker will not open the camera without it.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

describe('iOS', () => {
  test('asks only for what the app uses, in our own words', () => {
    const entries = read(`${IOS}/Info.plist`).matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g,
    );
    const texts = Object.fromEntries([...entries].map(([, name, text]) => [name, text]));
    // The dev client's, which its own build step takes out of a release.
    if (read(`${IOS}.xcodeproj/project.pbxproj`).includes('Strip Local Network Keys for Release'))
      delete texts.LocalNetwork;

    const ours = expect.stringMatching(/^Bluehour uses /);
    expect(texts).toEqual({ Camera: ours, LocationWhenInUse: ours, PhotoLibrary: ours });
  });

  test('is entitled to push alone, and does nothing in the background', () => {
    expect(read(`${IOS}/Bluehour.entitlements`).match(/(?<=<key>)[^<]+/g)).toEqual([
      'aps-environment',
    ]);
    expect(read(`${IOS}/Info.plist`)).not.toContain('UIBackgroundModes');
  });
});

describe('artwork', () => {
  // Prebuild pads, scales and re-encodes, so pictures are compared as trimmed thumbnails.
  async function thumbnailOf(path: string) {
    const flat = await sharp(path).flatten({ background: '#f0f' }).png().toBuffer();
    return sharp(flat)
      .trim({ background: '#f0f' })
      .resize(16, 16, { fit: 'fill' })
      .raw()
      .toBuffer();
  }

  async function meanDifference(built: string, source: string) {
    const ours = await thumbnailOf(join(project, `assets/images/${source}.png`));
    const theirs = await thumbnailOf(join(project, built));
    return ours.reduce((sum, value, at) => sum + Math.abs(value - theirs[at]), 0) / ours.length;
  }

  test.each([
    [`${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`, 'icon'],
    [`${IOS}/Images.xcassets/SplashScreenLogo.imageset/image@3x.png`, 'mark'],
    [`${ANDROID}/res/mipmap-xxxhdpi/ic_launcher_foreground.webp`, 'adaptive-foreground'],
    [`${ANDROID}/res/mipmap-xxxhdpi/ic_launcher_background.webp`, 'adaptive-background'],
    [`${ANDROID}/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp`, 'adaptive-monochrome'],
    [`${ANDROID}/res/drawable-xxxhdpi/splashscreen_logo.png`, 'mark'],
    [`${ANDROID}/res/drawable-xxxhdpi/notification_icon.png`, 'notification-icon'],
  ])('%s is our %s', async (built, source) => {
    expect(await meanDifference(built, source)).toBeLessThan(8);
  });
});

import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { BUILD_ENVIRONMENT, REPOSITORY_ROOT, runExpoCommand } from './expoCommand.mjs';

// Prebuild edits package.json, so it runs in a copy of the project.
const projectRoot = mkdtempSync(path.join(tmpdir(), 'dustbook-prebuild-'));

const readProjectFile = (filePath: string) =>
  readFileSync(path.join(projectRoot, filePath), 'utf8');
const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readProjectFile('ios/Dustbook/Info.plist');

before(() => {
  for (const entry of ['package.json', 'app.config.js', 'nativeConfig', 'assets']) {
    cpSync(path.join(REPOSITORY_ROOT, entry), path.join(projectRoot, entry), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
  const templatePath = path.join(REPOSITORY_ROOT, 'node_modules/expo/template.tgz');
  runExpoCommand(['prebuild', '--no-install', '--template', templatePath], { projectRoot });
});

after(() => rmSync(projectRoot, { recursive: true }));

describe('the Android manifest', () => {
  for (const permission of [
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]) {
    it(`declares ${permission}`, () => {
      assert.match(readManifest(), new RegExp(`"android.permission.${permission}"/>`));
    });
  }

  for (const permission of ['RECORD_AUDIO', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK']) {
    it(`does not declare ${permission}`, () => {
      assert.doesNotMatch(readManifest(), new RegExp(`${permission}"/>`));
    });
  }

  for (const permission of [
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
  ]) {
    it(`removes ${permission} from the merged manifest`, () => {
      assert.match(readManifest(), new RegExp(`${permission}"[^>]* tools:node="remove"`));
    });
  }

  it('disables backups', () => {
    assert.match(readManifest(), /android:allowBackup="false"/);
  });

  it('holds the Google Maps key', () => {
    assert.match(readManifest(), new RegExp(BUILD_ENVIRONMENT.GOOGLE_MAPS_ANDROID_API_KEY));
  });

  it('opens dustbook:// links', () => {
    assert.match(readManifest(), /android:scheme="dustbook"/);
  });

  it('opens GPX files', () => {
    assert.match(readManifest(), /application\/gpx\+xml/);
  });
});

describe('the iOS property list', () => {
  for (const mode of ['location', 'audio']) {
    it(`enables background ${mode}`, () => {
      const [modes] = /UIBackgroundModes<\/key>.*?<\/array>/s.exec(readInfoPlist()) ?? [''];

      assert.match(modes, new RegExp(`<string>${mode}</string>`));
    });
  }

  it('adopts the scene life cycle', () => {
    assert.match(readInfoPlist(), /UIApplicationSceneManifest/);
  });

  it('does not ask for the microphone', () => {
    assert.doesNotMatch(readInfoPlist(), /NSMicrophoneUsageDescription/);
  });

  it('holds the Google Maps key', () => {
    assert.match(readInfoPlist(), new RegExp(BUILD_ENVIRONMENT.GOOGLE_MAPS_IOS_API_KEY));
  });

  it('allows landscape', () => {
    assert.match(readInfoPlist(), /UIInterfaceOrientationLandscapeLeft/);
  });

  it('opens GPX files', () => {
    assert.match(readInfoPlist(), /com\.topografix\.gpx/);
  });
});

it('excludes the file store from iCloud backups', () => {
  assert.match(readProjectFile('ios/Dustbook/AppDelegate.swift'), /isExcludedFromBackup = true/);
});

// Generates the native projects' text files, which needs no SDK, and checks what they declare.
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join, resolve } = require('node:path');

// Prebuild rewrites package.json and the targets, so it runs on a copy.
const directory = mkdtempSync(join(tmpdir(), 'rabiang-prebuild-'));
for (const name of [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'src',
  'targets',
]) {
  cpSync(name, join(directory, name), { recursive: true });
}
symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
execSync('npx expo prebuild --no-install', {
  cwd: directory,
  env: { ...process.env, API_URL: 'https://api.example.com', APPLE_TEAM_ID: 'ABCDE12345' },
});

const EXPECTED_TEXT = {
  'android/app/src/main/AndroidManifest.xml': [
    'permission.ACCESS_FINE_LOCATION',
    'permission.CAMERA',
    'permission.RECORD_AUDIO',
    'permission.FOREGROUND_SERVICE_MEDIA_PROJECTION',
    'permission.READ_EXTERNAL_STORAGE" tools:node="remove"',
    'permission.SYSTEM_ALERT_WINDOW" tools:node="remove"',
    'android:scheme="rabiang"',
    '<queries>',
  ],
  'android/app/src/main/java/app/rabiang/MainApplication.kt': [
    'enableMediaProjectionService = true',
  ],
  'android/gradle.properties': ['AsyncStorage_db_size_in_MB=100'],
  'ios/Rabiang/Info.plist': [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'RTCAppGroupIdentifier',
    '<string>app.rabiang.broadcast</string>',
    '<string>audio</string>',
  ],
  'ios/Rabiang/Rabiang.entitlements': ['group.app.rabiang'],
  'ios/Rabiang/Supporting/th.lproj/InfoPlist.strings': [
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ],
  'ios/Rabiang.xcodeproj/project.pbxproj': ['app.rabiang.broadcast'],
};
const FORBIDDEN_TEXT = {
  'android/app/src/main/AndroidManifest.xml': ['ACCESS_BACKGROUND_LOCATION'],
  'ios/Rabiang/Info.plist': ['NSFaceIDUsageDescription', 'NSLocationAlways', 'NSMotionUsage'],
};

const hasText = (path, text) => readFileSync(join(directory, path), 'utf8').includes(text);

for (const [path, texts] of Object.entries(EXPECTED_TEXT)) {
  for (const text of texts) assert.ok(hasText(path, text), `${path} lacks ${text}`);
}
for (const [path, texts] of Object.entries(FORBIDDEN_TEXT)) {
  for (const text of texts) assert.ok(!hasText(path, text), `${path} holds ${text}`);
}
rmSync(directory, { recursive: true });
process.stdout.write('The native projects declare what the app uses.\n');

import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import memoize from 'lodash/memoize';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { expo, inProject, root } from './project.mjs';

let copy;
const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const plist = (file) =>
  require('@expo/plist').default.parse(read(path.join('ios/TrenchRecording', file)));
const manifest = () => read('android/app/src/main/AndroidManifest.xml');

/** The folders of the libraries that are built into the app on a platform. */
const linkedLibraries = memoize((platform: string): string[] => {
  const autolink = (command) =>
    JSON.parse(
      execFileSync('npx', ['expo-modules-autolinking', command, '-p', platform, '--json'], {
        cwd: root,
        encoding: 'utf8',
      }),
    );
  const modules = Object.values(autolink('search')).map((module) => module.path);
  const others = Object.values(autolink('react-native-config').dependencies);
  return [...modules, ...others.map((library) => library.root)];
});

const filesIn = (folders, pattern) =>
  folders.flatMap((cwd) => fs.globSync(pattern, { cwd }).map((file) => path.join(cwd, file)));

// Prebuild writes the native projects beside package.json, so it gets a copy.
beforeAll(() => {
  fs.mkdirSync(inProject('.cache'), { recursive: true });
  copy = fs.mkdtempSync(inProject('.cache/prebuild-'));
  for (const name of ['package.json', 'app.json', 'app.config.js', 'plugins', 'assets/icons']) {
    fs.cpSync(inProject(name), path.join(copy, name), { recursive: true });
  }
  expo(['prebuild', '--no-install'], { cwd: copy, env: { CI: '1' }, stdio: ['ignore', 'pipe', 2] });
}, 180_000);

afterAll(() => fs.rmSync(copy, { recursive: true }));

describe('package.json', () => {
  const text = fs.readFileSync(inProject('package.json'), 'utf8');
  const { dependencies, bundleDependencies, devDependencies, expo: settings } = JSON.parse(text);

  it('is left as it was by prebuild', () => {
    expect(read('package.json')).toBe(text);
  });

  it('has the browser package install its server alone', () => {
    // npm packs a bundled dependency, unless it is also one for development.
    const bundled = bundleDependencies.map((name) => [name, devDependencies[name]]);
    expect(dependencies).toEqual({ ...Object.fromEntries(bundled), sirv: expect.any(String) });
  });

  it.each([
    ['ios', '{,ios/}*.podspec'],
    ['android', 'android/build.gradle{,.kts}'],
  ])('has every native library linked on %s', (platform, buildFile) => {
    const native = Object.keys(devDependencies)
      .filter((name) => !settings.autolinking[platform].exclude.includes(name))
      .map((name) => inProject('node_modules', name))
      .filter((folder) => filesIn([folder], buildFile).length > 0);
    expect(native.length).toBeGreaterThan(20);
    const linked = [...linkedLibraries(platform), inProject('node_modules/react-native')];
    expect(native.filter((folder) => !linked.includes(folder))).toEqual([]);
  });
});

describe('the Android project', () => {
  it('asks only for the permissions in use, with its libraries counted in', () => {
    const libraries = filesIn(linkedLibraries('android'), 'android/src/main/AndroidManifest.xml');
    expect(libraries.length).toBeGreaterThan(10);
    const all = [manifest(), ...libraries.map((file) => fs.readFileSync(file, 'utf8'))].join('\n');
    const removed = matches(manifest(), /android:name="([^"]+)"[^>]*tools:node="remove"/g);
    const asked = new Set(matches(all, /<uses-permission[^>]*android:name="([^"]+)"/g));
    expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it('keeps its data out of cloud backup and device transfer', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
    for (const way of ['cloud-backup', 'device-transfer']) {
      const [section] = matches(rules, new RegExp(`<${way}>(.*)</${way}>`, 'gs'));
      expect(matches(section, /<exclude domain="(\w+)" path="\." \/>/g)).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
      );
    }
  });

  it('turns both ways, stays light and has a Norwegian name', () => {
    expect(manifest()).toContain('android:screenOrientation="unspecified"');
    const strings = (folder) => read(`android/app/src/main/res/${folder}/strings.xml`);
    expect(strings('values')).toMatch(/user_interface_style"[^>]*>light</);
    expect(strings('values-b+nb')).toContain('Grøfteregistrering');
  });
});

describe('the iOS project', () => {
  it('explains each permission in both languages, and asks for no others', () => {
    const inUse = [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ];
    const asked = Object.keys(plist('Info.plist')).filter((key) =>
      key.includes('UsageDescription'),
    );
    // The development client adds this one, with a build phase that takes it out of a release.
    expect(read('ios/TrenchRecording.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
    expect(asked.sort()).toEqual([...inUse, 'NSLocalNetworkUsageDescription'].sort());
    const [en, nb] = ['en', 'nb'].map((language) =>
      read(`ios/TrenchRecording/Supporting/${language}.lproj/InfoPlist.strings`),
    );
    for (const key of inUse) {
      expect(en).toMatch(new RegExp(`${key}"? = ".*on this device`));
      expect(nb).toMatch(new RegExp(`${key}"? = ".*på denne enheten`));
    }
  });

  it('turns both ways, stays light, and neither runs in the background nor shows its files', () => {
    const info = plist('Info.plist');
    expect(info.UIUserInterfaceStyle).toBe('Light');
    expect(info.UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
      ]),
    );
    expect(info).not.toHaveProperty('UIBackgroundModes');
    expect(info).not.toHaveProperty('UIFileSharingEnabled');
    expect(read('ios/TrenchRecording/TrenchRecording.entitlements')).not.toMatch(/icloud/i);
  });

  it('collects nothing, and gives a reason for every listed API that a library calls', () => {
    const privacy = plist('PrivacyInfo.xcprivacy');
    expect(privacy).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
    const folders = [...linkedLibraries('ios'), inProject('node_modules/react-native')];
    const called = filesIn(
      folders,
      '{ios,React,ReactCommon/**}/{,Resources/}PrivacyInfo.xcprivacy',
    ).flatMap((file) =>
      matches(fs.readFileSync(file, 'utf8'), /(NSPrivacyAccessedAPICategory\w+)/g),
    );
    const declared = privacy.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType);
    expect(new Set(declared)).toEqual(new Set(called));
  });
});

describe('a store release', () => {
  it('refuses to build without the street map and a privacy policy, and not with them', () => {
    const { expo: config } = JSON.parse(read('app.json'));
    const { env } = JSON.parse(fs.readFileSync(inProject('eas.json'), 'utf8')).build.production;
    const configure = (privacyPolicyUrl) => () => {
      const expo = { ...config, extra: { privacyPolicyUrl } };
      fs.writeFileSync(path.join(copy, 'app.json'), JSON.stringify({ expo }));
      execFileSync('npx', ['expo', 'config'], {
        cwd: copy,
        env: { ...process.env, ...env },
        stdio: 'pipe',
      });
    };
    expect(configure('')).toThrow(/npm run basemap.*privacyPolicyUrl/);
    fs.mkdirSync(path.join(copy, 'assets/basemap'));
    fs.writeFileSync(path.join(copy, 'assets/basemap/streets.db'), '');
    expect(configure('https://example.org/privacy')).not.toThrow();
  });
});

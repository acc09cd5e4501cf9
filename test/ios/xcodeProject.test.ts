import { existsSync, readFileSync } from 'node:fs';
import { listTargetFiles } from '../../scripts/iosFiles';
import { DARK_THEME, FONTS, LIGHT_THEME } from '../../src/constants/theme';
import {
  APP,
  getBuildSettings,
  getObject,
  getTarget,
  listBuildPhases,
  listPhaseInputs,
  readEntitlements,
  readInfoPlist,
  readPlist,
  readText,
  WIDGET,
} from './xcodeProject';

const BUNDLE_ID = getBuildSettings(APP).DAYSTRIPE_BUNDLE_ID;

describe.each([
  [APP, BUNDLE_ID],
  [WIDGET, `${BUNDLE_ID}.widget`],
])('the %s target', (target, bundleId) => {
  const files = listTargetFiles([`ios/${target}`, 'ios/Shared']);

  test('compiles exactly its own and the shared sources', () => {
    const expected = files.filter(path => /\.(swift|mm?)$/.test(path));
    expect(listPhaseInputs(target, 'PBXSourcesBuildPhase')).toEqual(expected.sort());
  });

  test('bundles exactly its asset catalogs, privacy manifest and declared fonts', () => {
    const expected = [
      ...files.filter(path => /\.(xcassets|xcprivacy)$/.test(path)),
      ...readInfoPlist(target).UIAppFonts.map(font => `assets/fonts/${font}`),
    ];
    expect(listPhaseInputs(target, 'PBXResourcesBuildPhase')).toEqual(
      expected.filter(existsSync).sort(),
    );
  });

  test('links the Swift package', () => {
    expect(listPhaseInputs(target, 'PBXFrameworksBuildPhase')).toContain('DaystripeCore');
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist(`${target}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  describe.each(['Debug', 'Release'])('in %s', configuration => {
    test('derives its bundle id from the xcconfig', () => {
      expect(readInfoPlist(target, configuration).CFBundleIdentifier).toBe(bundleId);
    });

    test('opens the database in the App Group that it is entitled to', () => {
      const appGroup = `group.${BUNDLE_ID}`;
      expect(readInfoPlist(target, configuration).OPSQLite_AppGroup).toBe(appGroup);
      expect(readEntitlements(target, configuration)).toMatchObject({
        'com.apple.security.application-groups': [appGroup],
      });
    });

    test('is for iPhone on iOS 17', () => {
      const settings = getBuildSettings(target, configuration);
      expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(17);
      expect(settings.TARGETED_DEVICE_FAMILY).toBe('1');
    });
  });
});

test('the project file names neither the bundle id nor the team', () => {
  const projectText = readText('ios/Daystripe.xcodeproj/project.pbxproj');
  expect(projectText).not.toContain(BUNDLE_ID);
  expect(projectText).not.toContain('DEVELOPMENT_TEAM');
});

describe('the widget extension', () => {
  const phases = listBuildPhases(APP);
  const embedIndex = phases.findIndex(phase => phase.isa === 'PBXCopyFilesBuildPhase');

  test('is a WidgetKit extension', () => {
    expect(readInfoPlist(WIDGET).NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  test('is built before the app', () => {
    const dependencies = getTarget(APP).dependencies.map(id => getObject(getObject(id).target));
    expect(dependencies).toEqual([getTarget(WIDGET)]);
  });

  test('is embedded in the PlugIns directory', () => {
    const plugInsSubfolderSpec = 13;
    expect(listPhaseInputs(APP, 'PBXCopyFilesBuildPhase')).toEqual([`ios/${WIDGET}.appex`]);
    expect(phases[embedIndex].dstSubfolderSpec).toBe(plugInsSubfolderSpec);
  });

  test('is embedded before the script phases that would make a dependency cycle', () => {
    const earlierScripts = phases.slice(0, embedIndex).filter(phase => phase.shellScript);
    expect(earlierScripts.map(phase => phase.name)).toEqual(['[CP] Check Pods Manifest.lock']);
  });
});

describe('the app', () => {
  const infoPlist = readInfoPlist(APP);

  test.each([
    ['Debug', 'dev/iphone/index.js'],
    ['Release', 'index.js'],
  ])('in %s bundles %s', (configuration, entryFile) => {
    expect(getBuildSettings(APP, configuration).ENTRY_FILE).toBe(entryFile);
    expect(existsSync(entryFile)).toBe(true);
  });

  test('syncs with the CloudKit container that it is entitled to', () => {
    expect(readEntitlements(APP)).toMatchObject({
      'com.apple.developer.icloud-container-identifiers': [infoPlist.DaystripeCloudContainer],
      'com.apple.developer.icloud-services': ['CloudKit'],
    });
  });

  test('is entitled to HealthKit', () => {
    expect(readEntitlements(APP)['com.apple.developer.healthkit']).toBe(true);
  });

  test('supports Live Activities', () => {
    expect(infoPlist.NSSupportsLiveActivities).toBe(true);
  });

  test.each([
    'NSCalendarsFullAccessUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has the purpose string %s', key => {
    expect(infoPlist[key]).toMatch(/^Daystripe /);
  });

  test('registers every font of the theme', () => {
    const expected = Object.values(FONTS).map(name => `${name}.ttf`);
    expect(infoPlist.UIAppFonts).toEqual(expected.sort());
  });

  test('has a 1024-pixel icon with no alpha channel', () => {
    const png = readFileSync('ios/Daystripe/Images.xcassets/AppIcon.appiconset/AppIcon.png');
    const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] };
    const rgbColorType = 2;
    expect(header).toEqual({ width: 1024, height: 1024, colorType: rgbColorType });
  });
});

test.each(['Link', 'Muted', 'Primary', 'Surface', 'Text'])(
  'the colour set Theme%s equals the theme in light and dark',
  name => {
    const colorSet = readText(`ios/Shared/Theme.xcassets/Theme${name}.colorset/Contents.json`);
    const colors = JSON.parse(colorSet).colors.map(({ color: { components } }) =>
      `#${components.red}${components.green}${components.blue}`.replaceAll('0x', ''),
    );
    expect(colors).toEqual([LIGHT_THEME, DARK_THEME].map(theme => theme.colors[name.toLowerCase()]));
  },
);

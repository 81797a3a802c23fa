import assert from 'node:assert/strict';
import fs from 'node:fs';
import { describe, test } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

const { Target, XcodeUtils } = configPlugins.IOSConfig;

const APP_TARGET = 'Foremost';
const WIDGET_TARGET = 'ForemostWidgets';
const SCRIPT_FILE = '_shared/BuildConstants.generated.swift';

const readText = (filePath) => fs.readFileSync(filePath, 'utf8');
const readCompactPlist = (filePath) => readText(filePath).replace(/>\s+</g, '><');

const appConfig = JSON.parse(readText('app.json')).expo;
const project = XcodeUtils.getPbxproj(process.cwd());
const { objects } = project.hash.project;

function getSynchronizedPaths(target) {
  return target.fileSystemSynchronizedGroups.map(
    ({ value }) => objects.PBXFileSystemSynchronizedRootGroup[value].path,
  );
}

/** An exception removes a file from the target that owns its directory, and adds it to any other target. */
function includesWidgetFile(targetName, filePath) {
  const [targetId, target] = Target.findNativeTargetByName(project, targetName);
  const ownsDirectory = getSynchronizedPaths(target).includes('widget');
  const isException = Object.values(objects.PBXFileSystemSynchronizedBuildFileExceptionSet)
    .filter((exceptionSet) => exceptionSet.target === targetId)
    .some((exceptionSet) => exceptionSet.membershipExceptions.includes(filePath));
  return fs.existsSync(`targets/widget/${filePath}`) && ownsDirectory !== isException;
}

for (const targetName of [APP_TARGET, WIDGET_TARGET]) {
  describe(`${targetName} target`, () => {
    for (const buildConfiguration of ['Debug', 'Release']) {
      const { buildSettings } = Target.getXCBuildConfigurationFromPbxproj(project, {
        targetName,
        buildConfiguration,
      });

      test(`requires iOS 17 in ${buildConfiguration}`, () => {
        assert.equal(Number(buildSettings.IPHONEOS_DEPLOYMENT_TARGET), 17);
      });

      test(`is signed by APPLE_TEAM_ID in ${buildConfiguration}`, () => {
        assert.equal(buildSettings.DEVELOPMENT_TEAM, process.env.APPLE_TEAM_ID);
      });

      test(`has the app group that the Swift code opens in ${buildConfiguration}`, () => {
        const [, groupId] = readText(`targets/widget/${SCRIPT_FILE}`).match(/appGroupId = "(.+)"/);
        const entitlements = readCompactPlist(`ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`);

        assert.ok(entitlements.includes(`application-groups</key><array><string>${groupId}</string>`));
      });
    }

    test('compiles the generated widget script', () => {
      assert.ok(includesWidgetFile(targetName, SCRIPT_FILE));
    });

    test('compiles the intents', () => {
      assert.ok(includesWidgetFile(targetName, '_shared/ActionIntents.swift'));
    });
  });
}

describe('app', () => {
  const infoPlist = readCompactPlist(`ios/${APP_TARGET}/Info.plist`);
  const entitlements = readCompactPlist(`ios/${APP_TARGET}/${APP_TARGET}.entitlements`);
  const [targetId, target] = Target.findNativeTargetByName(project, APP_TARGET);

  test('registers every local module', () => {
    const moduleNames = readText('ios/ExpoModulesProvider.swift').match(/\w+(?=\.self)/g);

    assert.deepEqual(moduleNames.sort(), [
      'DeviceIdModule',
      'LiveActivityModule',
      'RemindersModule',
      'WidgetStorageModule',
    ]);
  });

  test('compiles the inline modules', () => {
    assert.deepEqual(getSynchronizedPaths(target), ['../modules/device-id/ios', '../modules/widgets/ios']);
  });

  test('bundles a privacy manifest', () => {
    const resourceNames = project.pbxResourcesBuildPhaseObj(targetId).files.map(({ comment }) => comment);

    assert.ok(resourceNames.includes('PrivacyInfo.xcprivacy in Resources'));
  });

  test('has the iCloud key-value storage entitlement', () => {
    assert.match(entitlements, /ubiquity-kvstore-identifier/);
  });

  test('has the iCloud Documents container that the sign-in check requires', () => {
    assert.match(entitlements, /icloud-services<\/key><array><string>CloudDocuments/);
    assert.match(entitlements, /ubiquity-container-identifiers<\/key><array><string>iCloud\./);
  });

  test('supports live activities', () => {
    assert.match(infoPlist, /NSSupportsLiveActivities<\/key><true\/>/);
  });

  test('explains its access to reminders', () => {
    assert.match(infoPlist, /NSRemindersFullAccessUsageDescription<\/key><string>\w/);
  });

  test('adopts the scene life cycle', () => {
    assert.match(infoPlist, /UIApplicationSceneManifest/);
  });

  test('registers the URL scheme of the widget links', () => {
    assert.ok(infoPlist.includes(`CFBundleURLSchemes</key><array><string>${appConfig.scheme}</string>`));
  });
});

describe('widget extension', () => {
  test('bundles a privacy manifest', () => {
    assert.ok(includesWidgetFile(WIDGET_TARGET, 'PrivacyInfo.xcprivacy'));
  });

  test('embeds the script that defines the ForemostWidgets global', () => {
    assert.ok(readText(`targets/widget/${SCRIPT_FILE}`).includes('var ForemostWidgets='));
  });
});

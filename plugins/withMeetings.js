// What react-native-webrtc needs for calls in the background and for screen sharing.
const {
  AndroidConfig,
  withEntitlementsPlist,
  withInfoPlist,
  withMainApplication,
  withPlugins,
} = require('expo/config-plugins');

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PROJECTION',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

const ON_CREATE_CALL = 'super.onCreate()';
const ENABLE_PROJECTION_SERVICE =
  'com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().enableMediaProjectionService = true';

const getAppGroup = config => `group.${config.ios.bundleIdentifier}`;

const withAndroidPermissions = config =>
  AndroidConfig.Permissions.withPermissions(config, ANDROID_PERMISSIONS);

const withProjectionService = config =>
  withMainApplication(config, mod => {
    const { contents } = mod.modResults;
    if (!contents.includes(ON_CREATE_CALL))
      throw new Error(`MainApplication lacks ${ON_CREATE_CALL}`);
    if (!contents.includes(ENABLE_PROJECTION_SERVICE)) {
      mod.modResults.contents = contents.replace(
        ON_CREATE_CALL,
        `${ON_CREATE_CALL}\n    ${ENABLE_PROJECTION_SERVICE}`
      );
    }
    return mod;
  });

const withBroadcastKeys = config =>
  withInfoPlist(config, mod => {
    const plist = mod.modResults;
    plist.RTCAppGroupIdentifier = getAppGroup(config);
    plist.RTCScreenSharingExtension = `${config.ios.bundleIdentifier}.broadcast`;
    plist.UIBackgroundModes = [...new Set([...(plist.UIBackgroundModes ?? []), 'audio'])];
    return mod;
  });

const withAppGroup = config =>
  withEntitlementsPlist(config, mod => {
    mod.modResults['com.apple.security.application-groups'] = [getAppGroup(config)];
    return mod;
  });

module.exports = config =>
  withPlugins(config, [
    withAndroidPermissions,
    withProjectionService,
    withBroadcastKeys,
    withAppGroup,
  ]);

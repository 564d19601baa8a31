// The iOS Broadcast Upload Extension that captures the screen for a meeting.
module.exports = config => ({
  type: 'broadcast-upload',
  displayName: config.name,
  bundleIdentifier: '.broadcast',
  deploymentTarget: '16.4',
  entitlements: {
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});

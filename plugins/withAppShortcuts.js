// iOS and Android 11+ hide other apps unless the schemes to ask about are declared at build time.
const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const knownApps = require('../src/utils/portal/knownApps.json');

const SCHEMES = ['tel', 'mailto', 'sms', ...knownApps.map(app => app.scheme)];

const buildViewIntent = scheme => ({
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': scheme } }],
});

const getIntentScheme = intent => intent.data?.[0]?.$['android:scheme'];

const withAndroidQueries = config =>
  withAndroidManifest(config, mod => {
    const { manifest } = mod.modResults;
    const [queries = {}, ...otherQueries] = manifest.queries ?? [];
    const intents = queries.intent ?? [];
    const newSchemes = SCHEMES.filter(scheme => !intents.map(getIntentScheme).includes(scheme));
    manifest.queries = [
      { ...queries, intent: [...intents, ...newSchemes.map(buildViewIntent)] },
      ...otherQueries,
    ];
    return mod;
  });

const withIosQueries = config =>
  withInfoPlist(config, mod => {
    const plist = mod.modResults;
    plist.LSApplicationQueriesSchemes = [
      ...new Set([...(plist.LSApplicationQueriesSchemes ?? []), ...SCHEMES]),
    ];
    // Lets the in-app browser open http: sites. The app's own requests still need TLS.
    plist.NSAppTransportSecurity = {
      ...plist.NSAppTransportSecurity,
      NSAllowsArbitraryLoadsInWebContent: true,
    };
    return mod;
  });

module.exports = config => withIosQueries(withAndroidQueries(config));

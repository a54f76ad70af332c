import configPlugins from 'expo/config-plugins.js';

const { CodeGenerator, withMainActivity } = configPlugins;

function buildKotlinMethods(privacyUrl) {
  return `  private fun redirectHealthPrivacyIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${privacyUrl}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthPrivacyIntent(intent)
    super.onNewIntent(intent)
  }`;
}

/** Throws if `anchor` matches no line, so a changed template fails the prebuild. */
function insertBeforeLine(source, { anchor, tag, code }) {
  const options = { src: source, newSrc: code, anchor, tag, offset: 0, comment: '//' };
  return CodeGenerator.mergeContents(options).contents;
}

export function addPrivacyRedirect(mainActivitySource, privacyUrl) {
  const sourceWithMethods = insertBeforeLine(mainActivitySource, {
    anchor: /override fun onCreate\(/,
    tag: 'health-privacy-methods',
    code: buildKotlinMethods(privacyUrl),
  });
  return insertBeforeLine(sourceWithMethods, {
    anchor: /super\.onCreate\(/,
    tag: 'health-privacy-launch',
    code: '    redirectHealthPrivacyIntent(intent)',
  });
}

/**
 * Health Connect's privacy policy links start MainActivity with intents that carry no URL, which
 * React Native ignores. This plugin rewrites them into the deep link of the Privacy screen.
 */
export default function withHealthPrivacyLink(config) {
  return withMainActivity(config, (modConfig) => {
    const { modResults, scheme } = modConfig;
    modResults.contents = addPrivacyRedirect(modResults.contents, `${scheme}://privacy`);
    return modConfig;
  });
}

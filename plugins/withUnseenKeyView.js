const {AndroidConfig, withMainActivity} = require('expo/config-plugins');

const {appendContentsInsideDeclarationBlock} = AndroidConfig.CodeMod;

// expo-key-event hears through a focused view that covers the screen. Android would tint all of it
// to show the focus, and TalkBack would stop on it.
const HIDE_KEY_VIEW = `
  override fun onPostCreate(savedInstanceState: android.os.Bundle?) {
    super.onPostCreate(savedInstanceState)
    val content = findViewById<android.view.ViewGroup>(android.R.id.content)
    content.setOnHierarchyChangeListener(object : android.view.ViewGroup.OnHierarchyChangeListener {
      override fun onChildViewAdded(parent: android.view.View?, child: android.view.View?) {
        if (child !is expo.modules.keyevent.ExpoKeyEventView) return
        child.importantForAccessibility = android.view.View.IMPORTANT_FOR_ACCESSIBILITY_NO
        if (android.os.Build.VERSION.SDK_INT >= 26) child.defaultFocusHighlightEnabled = false
      }

      override fun onChildViewRemoved(parent: android.view.View?, child: android.view.View?) {}
    })
  }
`;

module.exports = config =>
  withMainActivity(config, mod => {
    const activity = mod.modResults;
    if (!activity.contents.includes(HIDE_KEY_VIEW)) {
      activity.contents = appendContentsInsideDeclarationBlock(
        activity.contents,
        'class MainActivity',
        HIDE_KEY_VIEW,
      );
    }
    return mod;
  });

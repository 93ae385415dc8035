// Calls `onLeave` when the tab is hidden or closed, and has the browser ask before it closes a tab
// with work that could not be saved.
export function watchAppLife({onLeave, wouldLoseWork}) {
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'hidden') onLeave();
  });
  window.addEventListener('pagehide', onLeave);
  // Saving in a listener of its own lets the outcome arrive before the next one asks for it.
  window.addEventListener('beforeunload', () => void onLeave());
  window.addEventListener('beforeunload', event => {
    if (wouldLoseWork()) event.preventDefault();
  });
}

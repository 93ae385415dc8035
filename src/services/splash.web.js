// The spinner in public/index.html.
export const hideSplash = () => document.getElementById('starting')?.remove();

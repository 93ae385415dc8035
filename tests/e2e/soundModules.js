import {existsSync} from 'node:fs';

const PAGE = '<script type="importmap">{"imports": {"~/": "/src/"}}</script>';

// Opens an empty page with soundLab.js as `window.lab`. The app's source is served as it stands,
// and resolved as Metro would for the web.
export async function openSoundLab(page) {
  await page.route('/lab', route => route.fulfill({contentType: 'text/html', body: PAGE}));
  await page.route(
    url => /^\/(src|tests)\//.test(url.pathname),
    (route, request) => {
      const {pathname} = new URL(request.url());
      if (pathname.endsWith('.flac') && request.resourceType() === 'script') {
        const body = `export default '${pathname}';`;
        return route.fulfill({contentType: 'text/javascript', body});
      }
      const files = ['.web.js', '.js', ''].map(ending => `.${pathname}${ending}`);
      return route.fulfill({path: files.find(existsSync)});
    },
  );
  await page.goto('/lab');
  await page.addScriptTag({
    type: 'module',
    content: "import * as lab from '/tests/e2e/soundLab.js'; window.lab = lab;",
  });
  await page.waitForFunction(() => window.lab);
}

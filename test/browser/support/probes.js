import { gzipSync } from 'node:zlib';

/** The gzipped size of every script that the page has loaded. */
export async function scriptBytes(page) {
  const urls = await page.evaluate(() => [...document.scripts].map((script) => script.src));
  const bodies = await Promise.all(urls.map(async (url) => (await page.request.get(url)).body()));
  return bodies.reduce((sum, body) => sum + gzipSync(body).length, 0);
}

// Listens as React's developer tools do. A row that renders gives its card new props.
function countRowRenders() {
  const seen = new WeakSet();
  function visit(first) {
    for (let fiber = first; fiber; fiber = fiber.sibling) {
      const props = fiber.memoizedProps;
      if (props?.testID !== 'task-row') visit(fiber.child);
      else if (!seen.has(props)) {
        seen.add(props);
        window.rowRenders++;
      }
    }
  }
  window.rowRenders = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (renderer, root) => visit(root.current),
  };
}

/** Reloads the page, and gives a function that tells how often any task row has rendered since. */
export async function watchRowRenders(page) {
  await page.addInitScript(countRowRenders);
  await page.reload();
  return () => page.evaluate(() => window.rowRenders);
}

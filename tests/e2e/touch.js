const LONG_PRESS_MS = 500;
const MOVE_STEPS = 10;

const sessions = new WeakMap();

export async function centreOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

// One finger, through real touch events. Points are {x, y} in the page.
export async function touchDown(page, start) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  const session = sessions.get(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  let at = start;
  await send('touchStart', at);
  return {
    hold: () => page.waitForTimeout(LONG_PRESS_MS),
    async moveTo(end) {
      for (let step = 1; step <= MOVE_STEPS; step++) {
        const share = step / MOVE_STEPS;
        await send('touchMove', {
          x: at.x + (end.x - at.x) * share,
          y: at.y + (end.y - at.y) * share,
        });
      }
      at = end;
    },
    lift: () => send('touchEnd'),
  };
}

export async function drag(page, from, to, {longPress = false} = {}) {
  const finger = await touchDown(page, from);
  if (longPress) await finger.hold();
  await finger.moveTo(to);
  await finger.lift();
}

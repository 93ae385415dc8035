// Runs `work` once the next frame is on the screen. Gives the function that calls it off.
export function afterPaint(work) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

export const percentile = (values, share) =>
  [...values].sort((a, b) => a - b)[Math.ceil(values.length * share) - 1];

export const mean = values => values.reduce((sum, value) => sum + value, 0) / values.length;

// The median time of `work(run)`, in milliseconds.
export function medianMs(work, runs = 21) {
  const times = Array.from({length: runs}, (_, run) => {
    const start = performance.now();
    work(run);
    return performance.now() - start;
  });
  return percentile(times, 0.5);
}

// How much the heap grows over `runs` calls of `work(run)`, in KB, once caches are warm.
export function heapGrowthKb(work, runs = 1000) {
  const heapAfter = firstRun => {
    for (let run = firstRun; run < firstRun + runs; run++) work(run);
    globalThis.gc();
    return process.memoryUsage().heapUsed;
  };
  const warm = heapAfter(0);
  return (heapAfter(runs) - warm) / 1024;
}

// Prints one line of a report. A missed target fails the command.
export function report(what, value, target, met = true) {
  const goal = target ? `(${target})${met ? '' : ' MISSED'}` : '';
  console.log(`${what.padEnd(64)} ${String(value).padStart(12)}  ${goal}`);
  if (!met) process.exitCode = 1;
}

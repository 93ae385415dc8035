import {SAMPLE_RATE} from '~/assets/samples/samples';
import {createContext} from './context';

const RESUME_TIMEOUT_MS = 4000;

// A browser that refuses to start leaves the promise pending for ever.
function resume(context) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('Audio output did not start.')), RESUME_TIMEOUT_MS);
  });
  return Promise.race([context.resume(), timeout]).finally(() => clearTimeout(timer));
}

// Owns the audio context. It runs at the samples' rate, because the native engine plays a buffer
// at the context's rate whatever its own.
export function createOutput({onDiscard}) {
  let context = null;
  let suspending = null;

  // A context that failed may never recover, so the next `open` makes another.
  function discard(failed = context) {
    if (!failed || failed !== context) return;
    context = null;
    onDiscard();
    if (failed.state !== 'closed') failed.close().catch(console.warn);
  }

  // Browsers start sound only inside a gesture, so the usual path reaches `resume` with no wait.
  async function open() {
    if (suspending) await suspending;
    if (context?.state === 'closed') discard();
    const isNew = !context;
    context ??= createContext(SAMPLE_RATE);
    const opening = context;
    if (opening.state === 'running') return;
    try {
      await resume(opening);
    } catch (error) {
      discard(opening);
      if (isNew) throw error;
      // Android drops a resting output when headphones come or go.
      await open();
    }
  }

  function suspend() {
    if (!context || suspending) return;
    suspending = context
      .suspend()
      .catch(() => discard())
      .finally(() => (suspending = null));
  }

  function current() {
    if (!context || context.state === 'closed') throw new Error('Audio output is not open.');
    return context;
  }

  const isRunning = () => !suspending && context?.state === 'running';

  return {open, isRunning, suspend, discard, current};
}

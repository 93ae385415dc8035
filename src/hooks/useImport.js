import {router} from 'expo-router';
import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useTranslation} from '~/common/i18n';
import {withProgress} from '~/common/progress';
import {showToast} from '~/common/toast';
import {readMusicFileInSteps} from '~/formats/readMusicFile';
import {MAX_FILE_BYTES} from '~/formats/refusal';
import {importedFields} from '~/music/editing/melodyEdits';
import {BAR_RANGE} from '~/music/limits';
import {shapeImport} from '~/music/melody/shapeImport';
import {createProject} from '~/redux/projects';
import {pickFile} from '~/services/files/files';

const SLICE_MS = 40;

// Runs the reader a slice at a time, so that the page can paint and hear Cancel in between.
// Gives null once cancelled.
async function readInSlices(bytes, job, onProgress) {
  const steps = readMusicFileInSteps(bytes);
  while (!job.isCancelled) {
    const deadline = performance.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && performance.now() < deadline) step = steps.next();
    if (step.done) return step.value;
    onProgress(step.value);
    await new Promise(resolve => setTimeout(resolve));
  }
  return null;
}

// Imports a melody from a file that the user picks; show <ImportDialogs> with the result.
// `onImported` gets the tune's project fields. Without it, the tune becomes a new project.
export function useImport(onImported) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  // {} at rest, {fileName, progress} while reading, {fileName, file} while choosing, then {toast}.
  const [{fileName, progress, file, toast}, setStage] = useState({});
  const running = useRef({});

  // A toast shown any sooner would belong to the dialog, and close with it.
  useEffect(() => {
    if (toast) showToast(toast.text, toast.detail);
  }, [toast]);
  useEffect(() => () => void (running.current.isCancelled = true), []);

  const refuse = reason =>
    setStage({toast: {text: t('melody.refused'), detail: t(`melody.causes.${reason}`)}});

  function openAsProject(fields, name) {
    const stem = name.replace(/\.[^.]*$/, '');
    const id = dispatch(createProject({...fields, name: stem, kind: 'harmonization'}));
    router.push({pathname: '/melody', params: {id}});
  }

  function takePart(name, source, index) {
    const tune = shapeImport(source, index);
    const lines = tune.notices.map(notice => t(`melody.notices.${notice}`, {bars: BAR_RANGE.max}));
    setStage(lines.length ? {toast: {text: t('melody.imported'), detail: lines.join('\n')}} : {});
    if (onImported) onImported(importedFields(tune));
    else openAsProject(importedFields(tune), name);
  }

  async function readPicked({name, size, read}, job) {
    if (size > MAX_FILE_BYTES) return refuse('tooLarge');
    const showProgress = fraction => setStage({fileName: name, progress: fraction});
    const source = await readInSlices(await read(), job, showProgress);
    if (source?.parts.length > 1) setStage({fileName: name, file: source});
    else if (source) takePart(name, source, 0);
  }

  function cancel() {
    running.current.isCancelled = true;
    setStage({});
  }

  async function start() {
    const job = {isCancelled: false};
    running.current = job;
    try {
      const picked = await pickFile();
      if (picked) await withProgress(readPicked)(picked, job);
    } catch (error) {
      // The readers name a reason; the picker and the file system do not.
      refuse(error.reason ?? 'unopened');
    }
  }

  const choosePart = withProgress(index => takePart(fileName, file, index));
  return {start, fileName, progress, parts: file?.parts, choosePart, cancel};
}

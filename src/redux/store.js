import {configureStore} from '@reduxjs/toolkit';
import {watchAppLife} from '~/services/appLife';
import {deviceStorage} from '~/services/storage/deviceStorage';
import {createProjectStore} from '~/services/storage/projectStore';
import {createQueue} from '~/services/storage/queue';
import {createSettingsStore} from '~/services/storage/settingsStore';
import {flushSaves, saveSettingsOnChange, selectSaveFailed} from './autosave';
import {generatorReducer} from './generator';
import {followOtherTab} from './library';
import {libraryReducer} from './libraryState';
import {projectsReducer} from './projectsState';
import {settingsReducer} from './settings';

export function createAppStore({storage = deviceStorage} = {}) {
  // Every thunk's third argument. All storage work goes through `inTurn`, which keeps it in order.
  const extraArgument = {
    projectStore: createProjectStore(storage),
    settingsStore: createSettingsStore(storage),
    inTurn: createQueue(),
    autosave: {timer: null},
    // The id of each mounted page's project.
    heldIds: [],
  };
  const store = configureStore({
    reducer: {
      generator: generatorReducer,
      library: libraryReducer,
      projects: projectsReducer,
      settings: settingsReducer,
    },
    // The two checks would walk the whole library and every undo step on each edit.
    middleware: getDefault =>
      getDefault({thunk: {extraArgument}, immutableCheck: false, serializableCheck: false}).concat(
        saveSettingsOnChange,
      ),
    devTools: false,
  });

  watchAppLife({
    onLeave: () => store.dispatch(flushSaves()),
    wouldLoseWork: () => selectSaveFailed(store.getState()),
  });
  storage.watch(key => store.dispatch(followOtherTab(key)));
  return store;
}

export const en = {
  saveFailed: "Couldn't save. Your work is still here. Free some storage, then retry.",
  crashed: 'Something went wrong on this page',
  crashSaved: 'Your work is saved.',
  toLibrary: 'Back to Library',
};

export const es = {
  saveFailed: 'No se pudo guardar. Tu trabajo sigue aquí. Libera espacio y reinténtalo.',
  crashed: 'Algo salió mal en esta página',
  crashSaved: 'Tu trabajo está guardado.',
  toLibrary: 'Volver a la biblioteca',
};

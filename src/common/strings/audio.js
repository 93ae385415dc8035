export const en = {
  failed: 'Couldn’t play sound',
  failedDetail: 'You can keep editing and exporting.',
};

export const es = {
  failed: 'No se pudo reproducir el sonido',
  failedDetail: 'Puedes seguir editando y exportando.',
};

export const en = {
  title: 'Generator',
  projectName: 'Progression',
  generate: 'Generate',
  regenerate: 'Regenerate',
  keep: 'Keep',
  buildByHand: 'Build by hand',
  emptyTitle: 'Eight ideas, best first',
  emptyText: 'Pick a key, set the dials and tap Generate.',
  position: '{{rank}} of {{total}}',
  stale: 'Settings changed. Generate for a new set.',
  score: 'Score',
  parts: {flow: 'Flow', cadence: 'Cadence', smoothness: 'Smoothness', variety: 'Variety'},
};

export const es = {
  title: 'Generador',
  projectName: 'Progresión',
  generate: 'Generar',
  regenerate: 'Regenerar',
  keep: 'Conservar',
  buildByHand: 'Crear a mano',
  emptyTitle: 'Ocho ideas, la mejor primero',
  emptyText: 'Elige una tonalidad, ajusta los diales y toca Generar.',
  position: '{{rank}} de {{total}}',
  stale: 'Los ajustes cambiaron. Genera una nueva serie.',
  score: 'Puntuación',
  parts: {flow: 'Fluidez', cadence: 'Cadencia', smoothness: 'Suavidad', variety: 'Variedad'},
};

export const en = {
  title: 'Export',
  confirm: 'Export',
  format: 'Format',
  formats: {midi: 'MIDI', musicxml: 'MusicXML'},
  uses: {
    midi: 'MIDI type 1, for music production software.',
    musicxml: 'MusicXML 3.1, for notation editors.',
  },
  includeMelody: 'Include melody',
  yes: 'Yes',
  no: 'No',
  fileName: 'File name',
  result: 'Exports as {{name}}',
  empty: 'This project has no chords to export. Add one first.',
  failed:
    "Couldn't export the file. Your project is unchanged. Check for free space and try again.",
};

export const es = {
  title: 'Exportar',
  confirm: 'Exportar',
  format: 'Formato',
  formats: {midi: 'MIDI', musicxml: 'MusicXML'},
  uses: {
    midi: 'MIDI tipo 1, para programas de producción musical.',
    musicxml: 'MusicXML 3.1, para editores de partituras.',
  },
  includeMelody: 'Incluir melodía',
  yes: 'Sí',
  no: 'No',
  fileName: 'Nombre del archivo',
  result: 'Se exporta como {{name}}',
  empty: 'Este proyecto no tiene acordes que exportar. Añade uno primero.',
  failed:
    'No se pudo exportar el archivo. Tu proyecto no ha cambiado. Comprueba el espacio libre y vuelve a intentarlo.',
};

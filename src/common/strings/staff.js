export const en = {
  empty: 'Empty staff',
  chords: 'Staff with the chords {{symbols}}',
  melody: 'Staff with a melody',
  melodyAndChords: 'Staff with a melody over the chords {{symbols}}',
};

export const es = {
  empty: 'Pentagrama vacío',
  chords: 'Pentagrama con los acordes {{symbols}}',
  melody: 'Pentagrama con una melodía',
  melodyAndChords: 'Pentagrama con una melodía sobre los acordes {{symbols}}',
};

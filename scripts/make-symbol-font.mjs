// Cuts M PLUS 1p down to the letters and signs that chord symbols and key names use.
import {copyFileSync, readFileSync, writeFileSync} from 'node:fs';
import subsetFont from 'subset-font';

const SOURCE = 'node_modules/@expo-google-fonts/m-plus-1p';
const ascii = String.fromCharCode(...Array.from({length: 95}, (_, index) => 32 + index));
const glyphs = `${ascii}♭♯♮Δ°ø−–·…½★áéíóúñ`;

const font = readFileSync(`${SOURCE}/500Medium/MPLUS1p_500Medium.ttf`);
writeFileSync('src/assets/fonts/ChordSymbols.ttf', await subsetFont(font, glyphs));
copyFileSync(`${SOURCE}/LICENSE_FONT`, 'src/assets/licenses/MPLUS1p-OFL.txt');

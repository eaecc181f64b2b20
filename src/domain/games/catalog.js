/** The games, by the `game` of a GameResult. `color` is the name of a colour token. */
export const GAME_CATALOG = {
  match: {name: 'Хос тааруулах', icon: 'swap-horizontal-bold', color: 'cyan'},
  falling: {name: 'Унаж буй үгс', icon: 'arrow-down-bold', color: 'coral'},
  tone: {name: 'Хөг таних', icon: 'waveform', color: 'yellow'},
  memory: {name: 'Ой тогтоолт', icon: 'view-grid', color: 'green'},
  sentence: {name: 'Өгүүлбэр бүтээх', icon: 'puzzle', color: 'brand'},
};

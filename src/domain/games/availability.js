import {GAME_CATALOG} from './catalog';

export const FREE_GAMES_PER_DAY = 3;

export const listGames = lang =>
  Object.keys(GAME_CATALOG).filter(game => game !== 'tone' || lang === 'zh');

/** League tiers, lowest first. `color` is the name of a colour token. */
export const TIERS = [
  {number: 1, name: 'Хүрэл', color: 'coral'},
  {number: 2, name: 'Мөнгөн', color: 'cyan'},
  {number: 3, name: 'Алтан', color: 'yellow'},
  {number: 4, name: 'Маргад', color: 'green'},
  {number: 5, name: 'Алмаз', color: 'brand'},
];

export const getTier = number => TIERS[number - 1];

import {parseLocalDate} from '../domain/dates';

export default {
  weekdays: ['Да', 'Мя', 'Лх', 'Пү', 'Ба', 'Бя', 'Ня'],
  previousMonth: 'Өмнөх сар',
  nextMonth: 'Дараагийн сар',
  formatMonth: localDate => {
    const {year, month} = parseLocalDate(localDate);
    return `${year} оны ${month}-р сар`;
  },
  formatDay: localDate => {
    const {month, day} = parseLocalDate(localDate);
    return `${month}-р сарын ${day}`;
  },
};

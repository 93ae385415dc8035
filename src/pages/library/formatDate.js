// Gives the time for today, the day for this year, and the year too for anything older.
export function createDateFormatter(language) {
  const formatWith = options => new Intl.DateTimeFormat(language, options);
  const time = formatWith({hour: 'numeric', minute: '2-digit'});
  const day = formatWith({day: 'numeric', month: 'short'});
  const dayAndYear = formatWith({day: 'numeric', month: 'short', year: 'numeric'});
  return (date, now) => {
    if (date.getFullYear() !== now.getFullYear()) return dayAndYear.format(date);
    return (date.toDateString() === now.toDateString() ? time : day).format(date);
  };
}

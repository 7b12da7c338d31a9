// Draws the pictures and the app icon from Noto Emoji. Its two packages are large, so they are
// not installed with the rest: npm install --no-save @iconify-json/noto sharp
/* eslint-disable import/no-unresolved */
import { Buffer } from 'node:buffer';
import { icons as noto } from '@iconify-json/noto';
import sharp from 'sharp';
import { AVATARS } from './avatars.mjs';

const art = (name) => noto.icons[name].body;

const draw = (path, size, body) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 128 128">${body}</svg>`,
    ),
  )
    .png({ palette: true, colours: 128, dither: 0, effort: 10 })
    .toFile(`assets/${path}.png`);

const outline = (body) => `
  <filter id="outline">
    <feMorphology in="SourceAlpha" operator="erode" radius="2.6" result="inside" />
    <feFlood flood-color="#8C8780" />
    <feComposite in2="SourceAlpha" operator="in" />
    <feComposite in2="inside" operator="out" />
  </filter>
  <g filter="url(#outline)">${body}</g>`;

const emblem = (scale) => `
  <g transform="translate(64 64) scale(${scale}) translate(-64 -64)">
    <circle cx="64" cy="64" r="64" fill="#6FC27B" />
    <g transform="translate(17 22) scale(0.68)">${art('zebra')}</g>
    <circle cx="96" cy="33" r="21" fill="#F6C747" stroke="#FFFFFF" stroke-width="3.5" />
    <rect x="84" y="29.5" width="24" height="7" rx="3.5" fill="#3B3026" />
  </g>`;

for (const name of [...AVATARS, 'trophy'])
  await draw(`pictures/${name}`, name === 'zebra' ? 384 : 256, art(name));
await draw('pictures/trophy-outline', 256, outline(art('trophy')));
await draw('app/icon', 1024, `<rect width="128" height="128" fill="#6FC27B" />${emblem(0.96)}`);
// Android crops an adaptive icon to its middle 61%.
await draw('app/emblem', 1024, emblem(0.56));

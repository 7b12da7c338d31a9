// The app's own list of animals, for scripts. Node 20 cannot import TypeScript by itself.
import { readFileSync } from 'node:fs';
import typescript from 'typescript';

const source = readFileSync('src/types/records.ts', 'utf8');
const code = typescript.transpile(source, { module: typescript.ModuleKind.ESNext });

export const { AVATARS } = await import(`data:text/javascript,${encodeURIComponent(code)}`);

import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { createGeneratedFiles } from './native/generated-files';
import { resolveProjectPath } from './native/project-root';

const files = createGeneratedFiles();
for (const [relativePath, content] of files) {
  const path = resolveProjectPath(relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
console.log(`Wrote ${files.size} files.`);

import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { staleNativeFiles } from './nativeFiles';
import { mobileDir } from './project';

for (const [path, content] of staleNativeFiles()) {
  const file = join(mobileDir, path);

  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
  console.log(`Wrote mobile/${path}`);
}
